import { requireOptionalNativeModule } from 'expo';

interface EscapeKey {
  addListener(event: 'onEscape', listener: () => void): unknown;
}

/** React Native reports no hardware keys on iOS, so `modules/escape-key` does. Expo Go lacks it. */
export function onEscape(listener: () => void): void {
  requireOptionalNativeModule<EscapeKey>('EscapeKey')?.addListener('onEscape', listener);
}
