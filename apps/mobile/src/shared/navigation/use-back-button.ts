import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

const escapeTakers = new Set<() => void>();

function onKeyDown({ key, repeat, isComposing }: KeyboardEvent): void {
  if (key === 'Escape' && !repeat && !isComposing) [...escapeTakers].at(-1)?.();
}

// On the way down, because a text field lets no key bubble up.
if (Platform.OS === 'web') addEventListener('keydown', onKeyDown, true);

/** Takes over Android's back button, and a browser's Escape key. The latest taker wins. */
export function useBackButton(onBack: () => void, enabled = true): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!enabled) return;
    function take(): boolean {
      handleBack();
      return true;
    }
    if (Platform.OS === 'web') {
      escapeTakers.add(take);
      return () => void escapeTakers.delete(take);
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', take);
    return () => subscription.remove();
  }, [enabled]);
}
