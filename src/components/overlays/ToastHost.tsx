import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToasts, type Toast } from '@/application/toasts';
import { space } from '@/theme/metrics';

import { useSheetOutline } from './sheetOutline';
import { ToastCard } from './ToastCard';
import { toastTop } from './toastPlace';
import { useLastTap } from '../common/slipGuard';
import { useWindowLayout } from '../layout/useWindowLayout';
import { RAIL_WIDTH } from '../layout/windowLayout';
import { useKeyboardHeight } from '../platform/useKeyboardHeight';

const CLEAR_OF_HEADER = 64;
const CLEAR_OF_ADD_BUTTON = 64;
const ONE_LINE_HEIGHT = 52;

/** Where the finger was when the newest toast came. Undo must not land where it may tap again. */
function useFingerY(newest: number | undefined): number | undefined {
  const y = useLastTap((state) => state.tap?.y);
  const [held, setHeld] = useState({ newest, y });
  if (held.newest !== newest) setHeld({ newest, y });
  return held.y;
}

function ToastStack({ toasts }: { toasts: Toast[] }): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { hasRail, tabBarHeight, isSplit } = useWindowLayout();
  const keyboard = useKeyboardHeight();
  const sheet = useSheetOutline((state) => state.outline);
  const fingerY = useFingerY(toasts.at(-1)?.id);
  const [height, setHeight] = useState(ONE_LINE_HEIGHT);

  // A message on a phone goes beside the floating "+"; anything larger goes above it.
  const meetsAddButton = !hasRail && !sheet && keyboard === 0;
  const fitsBeside = !isSplit && !toasts.some((toast) => toast.celebration);
  const floor = Math.max(keyboard, insets.bottom + (sheet ? 0 : tabBarHeight));
  const lift = meetsAddButton && !fitsBeside ? CLEAR_OF_ADD_BUTTON : 0;
  const room = {
    top: insets.top + (sheet ? space.sm : CLEAR_OF_HEADER),
    bottom: window.height - floor - space.md - lift,
  };
  const top = toastTop({ height, room, fingerY, sheet });

  return (
    <View
      testID="toast-stack"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[
        styles.stack,
        { top, left: insets.left + (hasRail && !sheet ? RAIL_WIDTH : 0), right: insets.right },
        meetsAddButton && fitsBeside && styles.besideAddButton,
      ]}
    >
      {toasts.map((toast) => (
        <ToastCard key={toast.id} toast={toast} />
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
  host: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  stack: {
    position: 'absolute',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.md,
    pointerEvents: 'box-none',
  },
  besideAddButton: { paddingRight: space.md + CLEAR_OF_ADD_BUTTON },
});
