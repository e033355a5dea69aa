import { useEffect, useEffectEvent } from 'react';

import { onCloseKey } from './closeKey';

/** Android's back button, or Escape elsewhere. The latest enabled caller gets the key. */
export function useCloseKey(onClose: () => void, isEnabled = true): void {
  const close = useEffectEvent(onClose);
  useEffect(() => (isEnabled ? onCloseKey(() => close()) : undefined), [isEnabled]);
}
