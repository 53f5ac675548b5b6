import {
  Gesture,
  type GestureTouchEvent,
  type PanGesture,
} from 'react-native-gesture-handler';

import {TOUCH} from 'configuration/touch';
import type {TimeSource} from 'services/types';

import {
  classifyTouch,
  getDistance,
  type Point,
  type TouchResult,
} from './classifyTouch';

export interface TouchListener {
  /** Returning false ignores the touch that starts at `point`. */
  onStart?(point: Point): boolean;
  /** Called once for each touch that was not ignored. */
  onResult(result: TouchResult): void;
  detectsLongPress?: boolean;
}

export interface TouchTracker {
  createGesture(listener: TouchListener): PanGesture;
  /** True from a second finger's contact until the next touch starts. */
  hasSecondPointer(): boolean;
  cancelTouch(): void;
}

interface ActiveTouch {
  listener: TouchListener;
  startPoint: Point;
  startMs: number;
  maxDistance: number;
}

function getPoint({changedTouches: [touch]}: GestureTouchEvent): Point {
  return {x: touch?.absoluteX ?? NaN, y: touch?.absoluteY ?? NaN};
}

/**
 * Classifies raw touches, because the library's Tap and Fling cannot express
 * the thresholds. The tracker outlives its gestures, so a render loses no touch.
 */
export function createTouchTracker(timeSource: TimeSource): TouchTracker {
  let activeTouch: ActiveTouch | null = null;
  let hasSecondPointer = false;
  let longPressTimerId: ReturnType<typeof setTimeout> | undefined;

  function cancelTouch(): void {
    activeTouch = null;
    clearTimeout(longPressTimerId);
  }

  function finishTouch(result: TouchResult): void {
    const listener = activeTouch?.listener;
    cancelTouch();
    listener?.onResult(result);
  }

  function handleDown(event: GestureTouchEvent, listener: TouchListener): void {
    hasSecondPointer = event.numberOfTouches > 1;
    cancelTouch();
    const startPoint = getPoint(event);
    if (listener.onStart?.(startPoint) === false) {
      return;
    }
    const startMs = timeSource.getNowMs();
    activeTouch = {listener, startPoint, startMs, maxDistance: 0};
    if (hasSecondPointer) {
      finishTouch('rejected');
    } else if (listener.detectsLongPress) {
      longPressTimerId = setTimeout(
        () => finishTouch('longPress'),
        TOUCH.longPressMs,
      );
    }
  }

  function handleMove(event: GestureTouchEvent): void {
    if (activeTouch === null) {
      return;
    }
    const distance = getDistance(activeTouch.startPoint, getPoint(event));
    activeTouch.maxDistance = Math.max(activeTouch.maxDistance, distance);
    if (distance > TOUCH.maxPressDistance) {
      clearTimeout(longPressTimerId);
    }
  }

  function handleUp(event: GestureTouchEvent): void {
    handleMove(event);
    if (activeTouch === null) {
      return;
    }
    const {startPoint, startMs, maxDistance} = activeTouch;
    const {x, y} = getPoint(event);
    finishTouch(
      classifyTouch({
        translation: {x: x - startPoint.x, y: y - startPoint.y},
        maxDistance,
        durationMs: timeSource.getNowMs() - startMs,
      }),
    );
  }

  return {
    // The worklets Babel plugin copies the variables that a gesture callback
    // captures, so each callback only forwards to a function with the live state.
    createGesture: listener =>
      Gesture.Pan()
        .runOnJS(true)
        .onTouchesDown(event => handleDown(event, listener))
        .onTouchesMove(event => handleMove(event))
        .onTouchesUp(event => handleUp(event))
        .onTouchesCancelled(() => finishTouch('rejected')),
    hasSecondPointer: () => hasSecondPointer,
    cancelTouch,
  };
}
