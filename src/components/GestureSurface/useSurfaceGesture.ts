import {useContext, useMemo} from 'react';
import type {ViewStyle} from 'react-native';
import type {PanGesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import {SwipeAreaContext} from 'components/SwipeArea';
import {TOUCH} from 'configuration/touch';
import {useAppDispatch} from 'data/redux/hooks';
import {longPressRecognized, touchRejected} from 'data/redux/slices/interface';
import type {TouchResult} from 'touch/classifyTouch';
import {DoubleTapGuardContext} from 'touch/doubleTapGuard';
import {useTouchTracker} from 'touch/useTouchTracker';

const PRESSED_OPACITY = 0.85;
const SHAKE_OFFSETS = [-8, 8, -4, 0];
const SHAKE_STEP_MS = 45;

export type GestureHandlers = Partial<Record<TouchResult, () => void>>;

interface SurfaceGesture {
  gesture: PanGesture;

  feedbackStyle: AnimatedStyle<ViewStyle>;
}

/** A touch without a handler causes a shake and an error haptic. */
export function useSurfaceGesture(
  handlers: GestureHandlers,
  gestureID: string,
): SurfaceGesture {
  const swipeArea = useContext(SwipeAreaContext);
  if (swipeArea === null) {
    throw new Error(`GestureSurface "${gestureID}" must be inside a SwipeArea`);
  }
  const dispatch = useAppDispatch();
  const doubleTapGuard = useContext(DoubleTapGuardContext);
  const tracker = useTouchTracker();
  const opacity = useSharedValue(1);
  const offsetX = useSharedValue(0);

  const gesture = useMemo(() => {
    function rejectTouch(): void {
      const steps = SHAKE_OFFSETS.map(offset =>
        withTiming(offset, {duration: SHAKE_STEP_MS}),
      );
      offsetX.set(withSequence(...steps));
      dispatch(touchRejected());
    }

    return tracker
      .createGesture({
        detectsLongPress: true,
        onStart(point) {
          const isAccepted = !doubleTapGuard.isSecondTap(point);
          opacity.set(isAccepted ? PRESSED_OPACITY : 1);
          return isAccepted;
        },
        onResult(ownResult) {
          opacity.set(1);
          const result = swipeArea.hasSecondPointer() ? 'rejected' : ownResult;
          if (result === 'longPress') {
            dispatch(longPressRecognized());
          }
          // The SwipeArea handles a swipe to the left.
          if (result !== 'swipeLeft') {
            (handlers[result] ?? rejectTouch)();
          }
        },
      })
      .minDistance(TOUCH.minSwipeDistance)
      .simultaneousWithExternalGesture(swipeArea.gesture)
      .enabled(swipeArea.isEnabled)
      .withTestId(gestureID);
  }, [
    tracker,
    handlers,
    swipeArea,
    doubleTapGuard,
    dispatch,
    opacity,
    offsetX,
    gestureID,
  ]);

  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{translateX: offsetX.get()}],
  }));

  return {gesture, feedbackStyle};
}
