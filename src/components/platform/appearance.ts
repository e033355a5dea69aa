import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Settings } from '@/domain/records/types';

/** Dresses what the app does not draw: pickers, the keyboard, and the window behind a rotation. */
export function applySystemAppearance(choice: Settings['theme'], pageColor: string): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  setBackgroundColorAsync(pageColor).catch(() => undefined);
}
