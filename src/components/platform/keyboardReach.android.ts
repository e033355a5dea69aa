import type { ViewProps } from 'react-native';

import { useIsCovered } from '../common/Coverable';

// `focusable` only takes away Enter. It is `accessible` that takes away the Tab stop.
const UNREACHABLE = { focusable: false, accessible: false };

/** Props that keep Tab and Enter from a covered control. */
export function useKeyboardReach(): ViewProps | undefined {
  return useIsCovered() ? UNREACHABLE : undefined;
}
