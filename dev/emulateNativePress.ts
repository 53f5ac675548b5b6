import {TOUCH} from 'configuration/touch';
import {getDistance} from 'touch/classifyTouch';

function getTouchPoint({changedTouches: [touch]}: TouchEvent): {
  x: number;
  y: number;
} {
  return {x: touch?.clientX ?? NaN, y: touch?.clientY ?? NaN};
}

/** Listens on the target itself, which still gets `touchend` after it has been unmounted. */
function watchTouch(startEvent: TouchEvent): void {
  const {target} = startEvent;
  if (!(target instanceof Element) || target instanceof HTMLInputElement) {
    return;
  }
  const listeners = new AbortController();
  const {signal} = listeners;

  function handleTouchEnd(endEvent: TouchEvent): void {
    listeners.abort();
    if (!endEvent.cancelable) {
      return;
    }
    endEvent.preventDefault();
    const point = getTouchPoint(endEvent);
    if (
      getDistance(getTouchPoint(startEvent), point) <= TOUCH.maxPressDistance
    ) {
      const click = new MouseEvent('click', {
        bubbles: true,
        cancelable: true,
        clientX: point.x,
        clientY: point.y,
      });
      // After the responder system has handled this `touchend`.
      setTimeout(() => target?.dispatchEvent(click));
    }
  }

  target.addEventListener(
    'touchend',
    event => handleTouchEnd(event as TouchEvent),
    {signal},
  );
  target.addEventListener('touchcancel', () => listeners.abort(), {signal});
}

/**
 * Sends a touch's click to the element that was touched, as a phone does. A
 * browser sends it to whatever is under the finger afterwards, such as the
 * backdrop of a dialog that the touch opened, and drops it after a fast swipe.
 */
export function emulateNativePress(): void {
  window.addEventListener('touchstart', watchTouch, {capture: true});
  window.addEventListener('contextmenu', event => event.preventDefault());
}
