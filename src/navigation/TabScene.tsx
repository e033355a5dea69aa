import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Layer } from '@/components/layout/Layer';
import { PaneProvider } from '@/components/layout/PaneProvider';
import { useWindowLayout } from '@/components/layout/useWindowLayout';
import { RAIL_WIDTH } from '@/components/layout/windowLayout';

/** Keeps a tab inside the insets that its bar or rail does not take, and out of reach while another shows. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { hasRail, contentWidth } = useWindowLayout();
  const { key } = useRoute();
  const isCovered = useNavigationState((tabs) => tabs.routes[tabs.index]?.key !== key);
  const edges = {
    top,
    right,
    bottom: hasRail ? bottom : 0,
    left: left + (hasRail ? RAIL_WIDTH : 0),
  };
  return (
    <Layer role="main" isCovered={isCovered} style={edges}>
      <PaneProvider width={contentWidth}>{children}</PaneProvider>
    </Layer>
  );
}
