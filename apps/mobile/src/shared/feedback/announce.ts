import { AccessibilityInfo } from 'react-native';

/** Tells a screen reader what others can see has happened. iOS has no live regions. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
