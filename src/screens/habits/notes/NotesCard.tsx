import type { ReactElement } from 'react';

import { useLatestNotes } from '@/application/queries/habitNotes';
import { useJournal } from '@/application/store';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { toDay } from '@/domain/calendar';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { dayHeading } from '@/i18n/dates';
import { spoken } from '@/i18n/phrases';

import { RecentCard, useRecentLimit } from '../components/RecentCard';
import { showDayLog } from '../dayLog/DayLogSheet';

export function NotesCard({ habit }: { habit: Habit }): ReactElement {
  const today = useJournal((state) => state.today);
  const [limit, showMore] = useRecentLimit();
  const notes = useLatestNotes(habit.id, limit + 1);
  return (
    <RecentCard
      title={t('dayNotes.title')}
      action={{ label: t('dayNotes.add'), run: () => showDayLog(habit) }}
      emptyText={notes?.length === 0 && t('dayNotes.none')}
      more={(notes?.length ?? 0) > limit && { label: t('dayNotes.showMore'), run: showMore }}
    >
      {notes?.slice(0, limit).map(({ id, date, text }) => {
        const heading = dayHeading(toDay(date), today);
        return (
          <Touchable
            key={id}
            label={spoken(heading, text)}
            accessibilityHint={t('habits.opensLogHint')}
            onPress={() => showDayLog(habit, toDay(date))}
          >
            <Text variant="caption" tone="secondary">
              {heading}
            </Text>
            <Text>{text}</Text>
          </Touchable>
        );
      })}
    </RecentCard>
  );
}
