import { useIsFocused, useNavigation } from '@react-navigation/native';

import { useCloseKey } from '@/components/platform/useCloseKey';

/** Leaves this screen, and lets the back button and Escape do the same. */
export function useBack(isEnabled = true): () => void {
  const navigation = useNavigation();
  const goBack = (): void => navigation.goBack();
  useCloseKey(goBack, useIsFocused() && isEnabled);
  return goBack;
}
