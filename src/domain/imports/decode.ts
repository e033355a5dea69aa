import { orRefuse } from './faults';

export const decodeText = (bytes: Uint8Array): string =>
  orRefuse(
    () => new TextDecoder('utf-8', { fatal: true }).decode(bytes),
    () => ({ kind: 'notUtf8' }),
  );
