import {TOUCH} from 'configuration/touch';

/**
 * A browser follows a long press with a context menu or a click, which would
 * land on the backdrop of the dialog that the press opened. A phone does neither.
 */
export function suppressLongPressClick(): void {
  let touchStartMs = 0;
  window.addEventListener(
    'touchstart',
    event => (touchStartMs = event.timeStamp),
    {capture: true},
  );
  window.addEventListener(
    'touchend',
    event => {
      if (
        event.cancelable &&
        event.timeStamp - touchStartMs >= TOUCH.longPressMs
      ) {
        event.preventDefault();
      }
    },
    {capture: true},
  );
  window.addEventListener('contextmenu', event => event.preventDefault());
}
