import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDailyMoods } from '@/application/queries/dailyMoods';
import { useViewpoint } from '@/application/selectors';
import { Card } from '@/components/common/Card';
import { Disclosure } from '@/components/common/Disclosure';
import { ProgressRing } from '@/components/common/ProgressRing';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Titles } from '@/components/common/Titles';
import { withDecimals } from '@/domain/collections';
import type { Habit } from '@/domain/records/types';
import {
  LEAST_DAYS_PER_SIDE,
  moodComparisons,
  type MoodComparison,
} from '@/domain/review/moodLink';
import { t } from '@/i18n';
import { TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

import type { HabitHistory } from './useActiveHistories';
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
  grow?: boolean;
}

/** The habits whose days clearly differ in mood, the widest difference first. */
export function MoodLinksCard({ histories, grow }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const moods = useDailyMoods(useViewpoint().today);
  const comparisons = moodComparisons(histories, moods ?? []);
  const clear = comparisons.filter(({ kind }) => kind === 'clear');
  const rows = clear.map((link) => (
    <LinkRow key={link.history.habit.id} habit={link.history.habit} link={link} />
  ));
  const more = rows.slice(SHOWN_AT_FIRST);
  return (
    <Card title={t('moodLink.reviewTitle')} gap="sm" grow={grow} testID="review-mood">
      {rows.slice(0, SHOWN_AT_FIRST)}
      {more.length > 0 && (
        <Disclosure
          label={t('moodLink.more', { count: more.length })}
          isOpen={isOpen}
          onToggle={setOpen}
        />
      )}
      {isOpen && more}
      {moods && clear.length === 0 && (
        <Text>
          {comparisons.length > 0
            ? t('moodLink.noneClear')
            : t('moodLink.noneCompared', { least: LEAST_DAYS_PER_SIDE })}
        </Text>
      )}
      <Text variant="caption" tone="secondary" style={styles.footnote}>
        {t(clear.length > 0 ? 'moodLink.windowAndNoCause' : 'moodLink.windowSentence')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: 'auto' } });
