import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Android's back button, or Escape in a browser. The latest enabled caller gets the key. */
export function useCloseKey(onClose: () => void, isEnabled = true): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
