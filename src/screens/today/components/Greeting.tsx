import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { activeHabits, habitsMetNow } from '@/application/selectors';
import { useJournal } from '@/application/store';
import { Gradient } from '@/components/common/Gradient';
import { ProgressRing } from '@/components/common/ProgressRing';
import { Text } from '@/components/common/Text';
import { timeOfDay } from '@/domain/timeOfDay';
import { t } from '@/i18n';
import { fullDay } from '@/i18n/dates';
import { GRADIENT_TRACK } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';
import { usePalette } from '@/theme/theme';

function DayRing({ size }: { size: number }): ReactElement | null {
  const { onGradient } = usePalette();
  const met = useJournal(habitsMetNow);
  const total = useJournal((state) => activeHabits(state).length);
  if (total === 0) return null;
  return (
    <View accessible role="img" aria-label={t('today.habitsMet', { met, total })}>
      <ProgressRing share={met / total} size={size} color={onGradient} trackColor={GRADIENT_TRACK}>
        <Text variant="label" tone="onGradient">
          {t('common.fraction', { part: met, whole: total })}
        </Text>
      </ProgressRing>
    </View>
  );
}

export function Greeting({ isRoomy }: { isRoomy: boolean }): ReactElement {
  const today = useJournal((state) => state.today);
  const time = useJournal((state) => timeOfDay(state.hour));
  const scale = useTextScale();
  return (
    <Gradient style={[styles.card, isRoomy && styles.roomy]}>
      <View style={[styles.words, { flexBasis: 150 * scale }]}>
        <Text variant={isRoomy ? 'display' : 'greeting'} tone="onGradient" maxScale={1.5}>
          {t(`today.greeting.${time}`)}
        </Text>
        <Text tone="onGradient">{fullDay(today, today)}</Text>
      </View>
      <DayRing size={(isRoomy ? 72 : 64) * scale} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.snug,
    padding: 20,
    borderRadius: radius.greeting,
  },
  roomy: { padding: space.lg },
  words: { flexGrow: 1, flexShrink: 1 },
});
