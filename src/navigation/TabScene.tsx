import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaneContext, paneOf } from '@/components/layout/pane';
import { useWindowLayout } from '@/components/layout/useWindowLayout';
import { RAIL_WIDTH } from '@/components/layout/windowLayout';
import { COVERED, outOfReach } from '@/components/platform/concealment';

/** Keeps a tab inside the insets that its bar or rail does not take, and out of reach while another shows. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { hasRail, contentWidth } = useWindowLayout();
  const { key } = useRoute();
  const isCovered = useNavigationState((tabs) => tabs.routes[tabs.index]?.key !== key);
  const margins = {
    marginTop: top,
    marginRight: right,
    marginBottom: hasRail ? bottom : 0,
    marginLeft: left + (hasRail ? RAIL_WIDTH : 0),
  };
  return (
    <View
      role="main"
      collapsable={false}
      style={[styles.scene, margins, isCovered && COVERED]}
      {...outOfReach(isCovered)}
    >
      <PaneContext value={paneOf(contentWidth)}>{children}</PaneContext>
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
