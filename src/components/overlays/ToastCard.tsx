import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { dismissToast, type Toast } from '@/application/toasts';
import { t } from '@/i18n';
import { spoken } from '@/i18n/phrases';
import { GRADIENT_ACCENT, GRADIENT_TRACK, HABIT_COLORS, SHADOW } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';

import { Appear } from './Appear';
import { Confetti } from './Confetti';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { announce } from '../platform/announce';

const SHOWN_MS = 4500;
const MORE_MS_PER_CHARACTER = 30;
const MAX_SCALE = 1.5;

/** A tap anywhere but on its buttons dismisses it, and never reaches what lies beneath. */
export function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { id, message, isError, actions = [], celebration } = toast;
  const isStill = useReducedMotion();
  const announcement = spoken(message, celebration?.detail);

  useEffect(() => {
    announce(announcement);
    // A timer, because Reanimated skips its own delays under Reduce Motion.
    const timer = setTimeout(
      () => dismissToast(id),
      SHOWN_MS + announcement.length * MORE_MS_PER_CHARACTER,
    );
    return () => clearTimeout(timer);
  }, [id, announcement]);

  return (
    <Appear
      rise={space.md}
      style={styles.toast}
      testID={toast.testID ?? (celebration ? 'celebration' : 'toast')}
    >
      {celebration && !isStill && <Confetti milestone={celebration.milestone} />}
      <Touchable
        label={t('common.dismiss')}
        style={StyleSheet.absoluteFill}
        onPress={() => dismissToast(id)}
      >
        <Gradient style={styles.background} />
      </Touchable>
      <View style={[styles.words, celebration && styles.roomy]}>
        {celebration && <Icon name="flame" size={32} color={HABIT_COLORS.orange.dark} />}
        {isError && <Icon name="alert-circle" color={HABIT_COLORS.red.dark} />}
        <View style={styles.lines}>
          <Text variant={celebration ? 'title' : 'label'} tone="onGradient" maxScale={MAX_SCALE}>
            {message}
          </Text>
          {celebration && (
            <Text tone="onGradient" maxScale={MAX_SCALE}>
              {celebration.detail}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, run }) => (
          <Touchable
            key={label}
            label={label}
            style={styles.action}
            onPress={() => {
              dismissToast(id);
              run();
            }}
          >
            <Text variant="label" maxScale={MAX_SCALE} style={styles.actionText}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Appear>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  background: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: GRADIENT_TRACK,
    boxShadow: SHADOW,
  },
  words: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    flexGrow: 1,
    flexBasis: 130,
    minHeight: 44,
    padding: space.sm,
    pointerEvents: 'none',
  },
  roomy: { paddingVertical: space.snug },
  lines: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', pointerEvents: 'box-none' },
  action: { paddingHorizontal: space.snug },
  actionText: { color: GRADIENT_ACCENT },
});
