async function measure(): Promise<number | null> {
  const { quota, usage = 0 } = await navigator.storage.estimate();
  return quota === undefined ? null : quota - usage;
}

let lastMeasured = measure();

function measureAgain(): void {
  const measuring = measure();
  void measuring.then(() => (lastMeasured = measuring));
}

addEventListener('pointerdown', measureAgain, { capture: true });

/**
 * Answers at once, as a phone does. A browser's own answer comes only after the next frame, and a
 * save that waited for it would be lost to a reload.
 */
export function freeBytes(): Promise<number | null> {
  measureAgain();
  return lastMeasured;
}
