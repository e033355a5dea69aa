import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToasts, type Toast } from '@/application/toasts';
import { space } from '@/theme/metrics';

import { useOverlays } from './overlays';
import { ToastCard } from './ToastCard';
import { lastPressY } from '../common/lastPress';
import { useWindowLayout } from '../layout/useWindowLayout';
import { RAIL_WIDTH } from '../layout/windowLayout';

const CLEAR_OF_HEADER = 64;
const CLEAR_OF_ADD_BUTTON = 64;
const TOAST_REACH = 190;

function ToastStack({ toasts }: { toasts: Toast[] }): ReactElement {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { hasRail, tabBarHeight, isSplit } = useWindowLayout();
  const isOverSheet = useOverlays((state) => state.stack.length > 0);
  const bottom = insets.bottom + tabBarHeight + space.md;

  // Undo must never land under the finger, which may be about to tap the same "+" again.
  const newest = toasts.at(-1)?.id;
  const [press, setPress] = useState({ newest, y: lastPressY() });
  if (press.newest !== newest) setPress({ newest, y: lastPressY() });
  const isAtTop =
    isOverSheet || (press.y ?? 0) > Math.max(height - bottom - TOAST_REACH, height / 2);

  // Nor may it cover the floating "+". Only a message on a phone goes beside it; the rest go above.
  const clearOfAddButton = ({ id, celebration }: Toast): ViewStyle | false =>
    celebration || isSplit ? id === newest && styles.aboveAddButton : styles.besideAddButton;

  const edge = isAtTop
    ? { top: insets.top + (isOverSheet ? space.sm : CLEAR_OF_HEADER) }
    : { bottom };
  return (
    <View
      style={[
        styles.stack,
        edge,
        { left: insets.left + (hasRail ? RAIL_WIDTH : 0), right: insets.right },
      ]}
    >
      {toasts.map((toast) => (
        <View key={toast.id} style={[styles.slot, !isAtTop && !hasRail && clearOfAddButton(toast)]}>
          <ToastCard toast={toast} />
        </View>
      ))}
    </View>
  );
}

export function ToastHost(): ReactElement {
  const toasts = useToasts((state) => state.toasts);
  return (
    <View role="status" style={styles.host}>
      {toasts.length > 0 && <ToastStack toasts={toasts} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: 'center', pointerEvents: 'box-none' },
  besideAddButton: { paddingRight: CLEAR_OF_ADD_BUTTON },
  aboveAddButton: { paddingBottom: CLEAR_OF_ADD_BUTTON },
  host: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  stack: {
    position: 'absolute',
    gap: space.sm,
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
});
