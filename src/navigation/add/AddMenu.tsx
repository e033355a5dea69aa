import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/components/layout/useWindowLayout';
import { RAIL_WIDTH } from '@/components/layout/windowLayout';
import { Appear } from '@/components/overlays/Appear';
import { Backdrop } from '@/components/overlays/Backdrop';
import { MenuList } from '@/components/overlays/menu';
import { useOverlayFocus } from '@/components/overlays/useOverlayFocus';
import { t } from '@/i18n';
import { SHADOW } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';

import { addActions } from './addActions';

const BELOW_HEADER = 60;

/** Placed from the layout and not from a measurement, so it follows the "+" through a rotation. */
export function AddMenu({ onClose }: { onClose(): void }): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { hasRail } = useWindowLayout();
  const menu = useOverlayFocus();
  const place = hasRail
    ? { top: insets.top + space.md, left: insets.left + RAIL_WIDTH }
    : { top: insets.top + BELOW_HEADER, right: insets.right + space.md };
  const maxHeight = height - place.top - insets.bottom - space.sm;
  return (
    <>
      <Backdrop isDimmed={false} onClose={onClose} />
      <Appear rise={-space.sm} style={[styles.menu, place]} onAccessibilityEscape={onClose}>
        <ScrollView style={[styles.scroller, { maxHeight }]} alwaysBounceVertical={false}>
          <View ref={menu} tabIndex={-1}>
            <MenuList title={t('add.today')} actions={addActions()} onClose={onClose} />
          </View>
        </ScrollView>
      </Appear>
    </>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', width: 240, borderRadius: radius.card, boxShadow: SHADOW },
  scroller: { borderRadius: radius.card },
});
