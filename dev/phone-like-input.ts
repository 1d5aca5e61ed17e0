function scrolls(target: EventTarget): boolean {
  return target instanceof Element && /auto|scroll/.test(getComputedStyle(target).overflow);
}

/** Takes away two habits of a browser that a phone doesn't have. */
export function makeInputPhoneLike(): void {
  // The app's gestures would take the right button for a finger.
  addEventListener('pointerdown', (event) => event.button !== 0 && event.stopPropagation(), true);
  // Chromium flings even where nothing scrolls, and then drops the next tap as the fling's end.
  addEventListener(
    'touchmove',
    (event) => event.cancelable && !event.composedPath().some(scrolls) && event.preventDefault(),
    { passive: false },
  );
}
