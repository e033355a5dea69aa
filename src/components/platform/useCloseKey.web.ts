import { useEffect, useEffectEvent } from 'react';

let listeners: (() => void)[] = [];

document.addEventListener(
  'keydown',
  (event) => {
    if (event.key === 'Escape' && !event.isComposing) listeners.at(-1)?.();
  },
  // Text fields stop key events from bubbling.
  { capture: true },
);

export function useCloseKey(onClose: () => void, isEnabled = true): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!isEnabled) return;
    const listener = (): void => close();
    listeners.push(listener);
    return () => {
      listeners = listeners.filter((other) => other !== listener);
    };
  }, [isEnabled]);
}
