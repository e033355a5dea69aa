import { createContext, use, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { outOfReach } from '../platform/concealment';

const CoveredContext = createContext(false);

/** Whether a sheet, another pane or another tab lies over the caller. */
export const useIsCovered = (): boolean => use(CoveredContext);

/**
 * A view that stays mounted while something lies over it, out of reach of touch and screen readers.
 * No view on a device can refuse the Tab key for its children, so each control asks `useIsCovered`.
 */
export function Coverable({
  isCovered,
  ...view
}: ViewProps & { isCovered: boolean }): ReactElement {
  const isInsideCovered = useIsCovered();
  return (
    <CoveredContext value={isCovered || isInsideCovered}>
      {/* A flattened view would be created on covering, which reparents its children mid-touch. */}
      <View collapsable={false} {...view} {...outOfReach(isCovered)} />
    </CoveredContext>
  );
}
