import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChartCard } from '@/components/charts/ChartCard';
import { Button } from '@/components/common/Button';
import { ProgressRing } from '@/components/common/ProgressRing';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Titles } from '@/components/common/Titles';
import { withDecimals } from '@/domain/collections';
import type { HabitHistory } from '@/domain/habits/habitHistory';
import type { Habit } from '@/domain/records/types';
import {
  LEAST_DAYS_PER_SIDE,
  moodComparisons,
  type DailyMoods,
  type MoodComparison,
} from '@/domain/review/moodLink';
import { t } from '@/i18n';
import { TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

import { HabitIcon } from '../components/HabitIcon';

const SHOWN_AT_FIRST = 2;

function LinkRow({ habit, link }: { habit: Habit; link: MoodComparison }): ReactElement {
  const { track } = usePalette();
  return (
    <Row gap="snug" accessible>
      <ProgressRing share={0} size={TOUCH_TARGET} color={track} trackColor={track}>
        <HabitIcon habit={habit} />
      </ProgressRing>
      <Titles
        title={t('moodLink.averages', {
          name: habit.name,
          with: withDecimals(link.with.average, 1),
          without: withDecimals(link.without.average, 1),
        })}
        subtitle={t('moodLink.overDays', { with: link.with.days, without: link.without.days })}
      />
    </Row>
  );
}

interface Props {
  histories: readonly HabitHistory[];
  /** Absent until they are read. */
  moods: DailyMoods | undefined;
}

/** The habits whose days clearly differ in mood, the widest difference first. */
export function MoodLinksCard({ histories, moods }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const comparisons = moodComparisons(histories, moods ?? []);
  const clear = comparisons.filter(({ kind }) => kind === 'clear');
  const toggle = clear.length > SHOWN_AT_FIRST && (
    <Button
      kind="plain"
      label={
        isOpen ? t('moodLink.fewer') : t('moodLink.more', { count: clear.length - SHOWN_AT_FIRST })
      }
      onPress={() => setOpen(!isOpen)}
    />
  );
  return (
    <ChartCard title={t('moodLink.reviewTitle')} action={toggle} isPaired testID="review-mood">
      {clear.slice(0, isOpen ? undefined : SHOWN_AT_FIRST).map((link) => (
        <LinkRow key={link.history.habit.id} habit={link.history.habit} link={link} />
      ))}
      {moods && clear.length === 0 && (
        <Text>
          {comparisons.length > 0
            ? t('moodLink.noneClear')
            : t('moodLink.noneCompared', { least: LEAST_DAYS_PER_SIDE })}
        </Text>
      )}
      {moods && (
        <Text variant="caption" tone="secondary" style={styles.footnote}>
          {t(clear.length > 0 ? 'moodLink.noCause' : 'moodLink.window')}
        </Text>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: 'auto' } });
