import {useCallback, useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {NumberWheel} from 'components/NumberWheel';
import {Text} from 'components/Text';
import {TOUCH} from 'configuration/touch';
import {useAppDispatch, useMatchSelector} from 'data/redux/hooks';
import {adjustClockBy, adjustClockTo} from 'data/redux/thunks/clock';
import {useCurrentMomentFormatter} from 'hooks/useMomentFormatter';
import {useRepeater} from 'hooks/useRepeater';
import {useTranslation} from 'i18n';
import {SECOND_MS} from 'rules/time';

import {styles} from './styles';

const HOLD_STEP_SECONDS = 10;
const REACH_SECONDS = 300;

interface Props {
  width: number;
  height: number;
}

/** Each value that passes is applied at once, so Start always takes what the wheel shows. */
export function TimeWheel({width, height}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  const {formatTime} = useCurrentMomentFormatter();
  const period = useMatchSelector(match => match.period);
  const second = useMatchSelector(match =>
    Math.floor(match.clockMs / SECOND_MS),
  );
  const itemHeight = Math.max(24, Math.floor(height / 3.2));

  function jumpBy(secondCount: number): void {
    dispatch(adjustClockBy(secondCount));
  }

  const repeater = useRepeater(jumpBy, TOUCH.wheelRepeatMs);
  const holdGesture = useMemo(
    () =>
      Gesture.LongPress()
        .runOnJS(true)
        .minDuration(TOUCH.longPressMs)
        .maxDistance(TOUCH.maxPressDistance)
        .onStart(({y}) =>
          repeater.startRepeating(
            y < height / 2 ? -HOLD_STEP_SECONDS : HOLD_STEP_SECONDS,
          ),
        )
        .onFinalize(() => repeater.stopRepeating())
        .withTestId('time-wheel-hold'),
    [repeater, height],
  );

  const formatSeconds = useCallback(
    (value: number) =>
      formatTime({period, clockMs: value * SECOND_MS}).slice(-2),
    [formatTime, period],
  );

  return (
    <GestureDetector gesture={holdGesture}>
      <View collapsable={false} style={[styles.frame, {width, height}]}>
        <NumberWheel
          testID="time-wheel"
          label={t('clock.adjust')}
          value={second}
          valueText={formatTime({period, clockMs: second * SECOND_MS})}
          reach={REACH_SECONDS}
          itemHeight={itemHeight}
          itemFontSize={Math.round(itemHeight * 0.52)}
          formatItem={formatSeconds}
          onChange={value => dispatch(adjustClockTo(value))}
          extraActions={[
            {
              name: 'jumpBack',
              label: t('clock.jumpBack'),
              run: () => jumpBy(-HOLD_STEP_SECONDS),
            },
            {
              name: 'jumpForward',
              label: t('clock.jumpForward'),
              run: () => jumpBy(HOLD_STEP_SECONDS),
            },
          ]}>
          <View style={[styles.selection, {height: itemHeight}]}>
            <Text
              variant="numeral"
              size={Math.round(itemHeight * 0.7)}
              allowFontScaling={false}>
              {formatSeconds(second)}
            </Text>
          </View>
        </NumberWheel>
      </View>
    </GestureDetector>
  );
}
