import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { Gradient } from '@/components/common/Gradient';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { present, useOverlays } from '@/components/overlays/overlays';
import { t } from '@/i18n';
import { SHADOW } from '@/theme/colors';
import { radius, TOUCH_TARGET } from '@/theme/metrics';
import { motion } from '@/theme/motion';

import type { TabName } from '../routes';
import { addRecord } from './addActions';
import { AddMenu } from './AddMenu';
import { useIsTabEmpty } from './useIsTabEmpty';

export const ADD_BUTTON_SIZE = 56;

function openMenu(): void {
  present((close) => <AddMenu onClose={close} />);
}

interface Props {
  tab: TabName;
  isInHeader?: boolean;
}

/** Adds the tab's record, or on Today opens a menu of them all. */
export function AddButton({ tab, isInHeader }: Props): ReactElement | null {
  const isEmpty = useIsTabEmpty(tab);
  // Not state of its own: a rotation can replace this button while the menu stays open.
  const isMenuOpen = useOverlays(({ stack }) =>
    stack.some(({ element }) => element.type === AddMenu),
  );
  const degrees = useDerivedValue(() => withTiming(isMenuOpen ? 45 : 0, motion.normal));
  const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
  if (isEmpty !== false) return null;

  return (
    <Touchable
      label={t(`add.${tab}`)}
      aria-expanded={tab === 'today' ? isMenuOpen : undefined}
      style={isInHeader ? styles.flat : styles.raised}
      onPress={() => (tab === 'today' ? openMenu() : addRecord(tab))}
    >
      <Gradient style={styles.face}>
        <Animated.View style={turn}>
          <Icon name="add" size={isInHeader ? 26 : 30} tone="onGradient" />
        </Animated.View>
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  flat: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radius.round },
  raised: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: radius.round,
    boxShadow: SHADOW,
  },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ADD_BUTTON_SIZE / 2,
  },
});
