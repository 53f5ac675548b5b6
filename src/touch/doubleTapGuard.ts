import {createContext} from 'react';

import {TOUCH} from 'configuration/touch';

import {getDistance, type Point} from './classifyTouch';

/** A null point is a press by a screen reader or keyboard, which has no position. */
export interface DoubleTapGuard {
  registerTap(point: Point | null): void;
  isSecondTap(point: Point | null): boolean;
}

/**
 * Shared by every control, so that the second tap of a double tap is ignored
 * even when the first has put another screen under the finger.
 */
export function createDoubleTapGuard(): DoubleTapGuard {
  let firstTap: {point: Point | null} | null = null;
  let timerId: ReturnType<typeof setTimeout> | undefined;

  return {
    registerTap(point) {
      firstTap = {point};
      clearTimeout(timerId);
      timerId = setTimeout(() => (firstTap = null), TOUCH.doubleTapMs);
    },
    isSecondTap(point) {
      if (firstTap === null) {
        return false;
      }
      return (
        firstTap.point === null ||
        point === null ||
        getDistance(firstTap.point, point) <= TOUCH.doubleTapDistance
      );
    },
  };
}

export const DoubleTapGuardContext = createContext(createDoubleTapGuard());
