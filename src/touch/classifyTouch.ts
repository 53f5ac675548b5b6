import {TOUCH} from 'configuration/touch';

export interface Point {
  x: number;
  y: number;
}

export type TouchResult =
  | 'tap'
  | 'longPress'
  | 'swipeUp'
  | 'swipeDown'
  | 'swipeLeft'
  | 'swipeRight'
  | 'rejected';

export interface ReleasedTouch {
  /** From the first point to the last. */
  translation: Point;
  /** The greatest distance from the first point at any time. */
  maxDistance: number;
  durationMs: number;
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** A touch between the thresholds is rejected, so a misread gesture never adds a goal. */
export function classifyTouch({
  translation: {x, y},
  maxDistance,
  durationMs,
}: ReleasedTouch): TouchResult {
  if (maxDistance <= TOUCH.maxPressDistance) {
    return durationMs <= TOUCH.maxTapMs ? 'tap' : 'rejected';
  }
  if (Math.hypot(x, y) < TOUCH.minSwipeDistance) {
    return 'rejected';
  }
  if (Math.abs(y) >= Math.abs(x) * TOUCH.minSwipeAxisRatio) {
    return y < 0 ? 'swipeUp' : 'swipeDown';
  }
  if (Math.abs(x) >= Math.abs(y) * TOUCH.minSwipeAxisRatio) {
    return x < 0 ? 'swipeLeft' : 'swipeRight';
  }
  return 'rejected';
}
