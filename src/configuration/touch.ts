/** Thresholds of every gesture. Distances are in dp. */
export const TOUCH = {
  maxTapMs: 400,
  /** The movement that a tap or long press tolerates. */
  maxPressDistance: 24,
  longPressMs: 600,
  minSwipeDistance: 48,
  /** A swipe's main axis is at least this multiple of the other. */
  minSwipeAxisRatio: 1.5,
  /** A second tap within this time and distance belongs to a double tap. */
  doubleTapMs: 350,
  doubleTapDistance: 64,
  /** A long press on the time wheel or a stepper repeats its step at this interval. */
  wheelRepeatMs: 350,
  stepperRepeatMs: 90,
} as const;
