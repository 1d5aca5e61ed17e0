import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

const STYLES = { light: ImpactFeedbackStyle.Light, firm: ImpactFeedbackStyle.Medium };

/** For the moment an action lands. A phone that can't vibrate is no error. */
export function playHaptic(strength: keyof typeof STYLES = 'light'): void {
  impactAsync(STYLES[strength]).catch(() => undefined);
}
