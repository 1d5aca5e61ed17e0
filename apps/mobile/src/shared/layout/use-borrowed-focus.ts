import { useEffect, useRef, useState, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

/** Layers and what opened them, latest last. An opener can be gone by the time its layer closes. */
let trail: HTMLElement[] = [];

function focusedElement(): HTMLElement | null {
  // eslint-disable-next-line no-restricted-globals -- Never reached on a phone.
  return Platform.OS === 'web' ? (document.activeElement as HTMLElement) : null;
}

function tryFocus(element: HTMLElement): boolean {
  element.focus({ preventScroll: true });
  return element.matches(':focus');
}

/** In a browser, the view with this ref takes the keyboard's focus, and gives it back on closing. */
export function useBorrowedFocus(): RefObject<View | null> {
  const ref = useRef<View>(null);
  // Read while rendering, before a field in the layer can focus itself.
  const [opener] = useState(focusedElement);

  useEffect(() => {
    if (!opener) return;
    const layer = ref.current as unknown as HTMLElement;
    trail = [...trail.filter((each) => each.isConnected && each !== opener), opener, layer];
    if (!layer.contains(focusedElement())) tryFocus(layer);
    return () => void trail.findLast(tryFocus);
  }, [opener]);

  return ref;
}
