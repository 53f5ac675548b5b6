/** Lets a mouse drag the wheels, which a browser scrolls only by touch or mouse wheel. */
export function emulateWheelDrag(): void {
  window.addEventListener('mousedown', ({target, clientY: startY}) => {
    const wheel = (target as Element).closest('[data-testid$="-wheel"]');
    const list = [...(wheel?.querySelectorAll('div') ?? [])].find(
      element => getComputedStyle(element).overflowY === 'auto',
    );
    if (list === undefined) {
      return;
    }
    const startOffset = list.scrollTop;
    const listeners = new AbortController();
    const {signal} = listeners;
    window.addEventListener(
      'mousemove',
      ({clientY}) => (list.scrollTop = startOffset + startY - clientY),
      {signal},
    );
    window.addEventListener('mouseup', () => listeners.abort(), {signal});
  });
}
