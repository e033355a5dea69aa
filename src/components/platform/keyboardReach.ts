import type { ViewProps } from 'react-native';

/** Nothing to do: a browser skips what is inert, and on iOS Tab stops at text fields only. */
export function useKeyboardReach(): ViewProps | undefined {
  return undefined;
}
