import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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

interface Props {
  buttonSize: number;
  onClose(): void;
}

/** Placed from the layout and not from a measurement, so it follows the "+" through a rotation. */
export function AddMenu({ buttonSize, onClose }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { hasRail, tabBarHeight } = useWindowLayout();
  const menu = useOverlayFocus();
  const place = hasRail
    ? { top: insets.top + space.md, left: insets.left + RAIL_WIDTH }
    : {
        bottom: insets.bottom + tabBarHeight + buttonSize + space.lg,
        right: insets.right + space.md,
      };
  return (
    <>
      <Backdrop isDimmed={false} onClose={onClose} />
      <Appear rise={space.sm} style={[styles.menu, place]} onAccessibilityEscape={onClose}>
        <View ref={menu} tabIndex={-1}>
          <MenuList title={t('add.today')} actions={addActions()} onClose={onClose} />
        </View>
      </Appear>
    </>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', width: 240, borderRadius: radius.card, boxShadow: SHADOW },
});
