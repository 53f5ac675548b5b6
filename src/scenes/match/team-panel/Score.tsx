import {memo, useEffect, useRef, type ReactElement} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {DisplayNumber} from 'components/DisplayNumber';
import {useMatchSelector} from 'data/redux/hooks';
import type {Side} from 'rules/types';
import {MOTION_MS} from 'theme/metrics';

const PULSE_SCALE = 1.12;

interface Props {
  side: Side;

  color: string;
  maxSize: number;
  maxWidth: number;
}

export const Score = memo(function Score({
  side,
  ...numberProps
}: Props): ReactElement {
  const goalCount = useMatchSelector(match => match.teams[side].goals);
  const scale = useSharedValue(1);
  const pulsedGoalCount = useRef(goalCount);

  useEffect(() => {
    if (goalCount !== pulsedGoalCount.current) {
      pulsedGoalCount.current = goalCount;
      const timing = {duration: MOTION_MS / 2};
      scale.set(
        withSequence(withTiming(PULSE_SCALE, timing), withTiming(1, timing)),
      );
    }
  }, [goalCount, scale]);

  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  return (
    <Animated.View style={pulseStyle}>
      <DisplayNumber
        testID={`score-${side}`}
        text={String(goalCount)}
        {...numberProps}
      />
    </Animated.View>
  );
});
