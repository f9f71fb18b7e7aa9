import { AccessibilityInfo } from 'react-native';

/** Speaks on a phone. A browser ignores this, and speaks `alert` and `status` roles instead. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}
