import { AccessibilityInfo } from 'react-native';

/** Says `text` to a screen reader, after whatever it is saying. Live regions do nothing on iOS. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
