import { useIsFocused } from '@react-navigation/native';

import { useCloseKey } from '@/components/platform/useCloseKey';
import { goBack } from '@/navigation/actions';

/** Leaves this screen, and lets the back button and Escape do the same. */
export function useBack(isEnabled = true): () => void {
  useCloseKey(goBack, useIsFocused() && isEnabled);
  return goBack;
}
