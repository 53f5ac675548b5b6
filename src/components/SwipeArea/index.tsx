import {createContext, useMemo, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector, type PanGesture} from 'react-native-gesture-handler';

import {TOUCH} from 'configuration/touch';
import {useTouchTracker} from 'touch/useTouchTracker';

import {styles} from './styles';

interface SwipeAreaState {
  gesture: PanGesture;
  isEnabled: boolean;
  /** Covers the whole area, so it also sees one finger on each of two panels. */
  hasSecondPointer(): boolean;
}

export const SwipeAreaContext = createContext<SwipeAreaState | null>(null);

interface Props {
  direction: 'swipeLeft' | 'swipeRight';
  onSwipe(): void;
  isEnabled?: boolean;
  testID: string;
  children: ReactNode;
}

/** Detects a horizontal swipe anywhere on a screen. */
export function SwipeArea({
  direction,
  onSwipe,
  isEnabled = true,
  testID,
  children,
}: Props): ReactElement {
  const tracker = useTouchTracker();
  const state = useMemo<SwipeAreaState>(() => {
    const gesture = tracker
      .createGesture({
        onResult(result) {
          if (result === direction) {
            onSwipe();
          }
        },
      })
      // Activation cancels the press of a button on which the swipe started.
      .activeOffsetX([-TOUCH.maxPressDistance, TOUCH.maxPressDistance])
      .enabled(isEnabled)
      .withTestId(testID);
    return {gesture, isEnabled, hasSecondPointer: tracker.hasSecondPointer};
  }, [tracker, direction, onSwipe, isEnabled, testID]);

  return (
    <SwipeAreaContext value={state}>
      <GestureDetector gesture={state.gesture}>
        <View testID={testID} collapsable={false} style={styles.area}>
          {children}
        </View>
      </GestureDetector>
    </SwipeAreaContext>
  );
}
