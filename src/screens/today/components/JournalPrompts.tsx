import type { ReactElement } from 'react';

import { useHasDreamOn } from '@/application/queries/dreams';
import { useLatestMood } from '@/application/queries/mood';
import { useJournal } from '@/application/store';
import { LinkCard } from '@/components/common/LinkCard';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Column } from '@/components/common/Stack';
import { toDay, type Day } from '@/domain/calendar';
import { timeOf } from '@/domain/datetime';
import type { MoodEntry } from '@/domain/records/types';
import { t } from '@/i18n';
import { relativeDay } from '@/i18n/dates';
import { addRecord } from '@/navigation/add/addActions';
import { TAB_ICONS } from '@/navigation/tabIcons';
import { levelName } from '@/screens/mood/levels';

function lastMoodText({ level, timestamp }: MoodEntry, today: Day): string {
  return t('today.lastMood', {
    level: levelName(level).toLowerCase(),
    day: relativeDay(toDay(timestamp), today),
    time: timeOf(timestamp),
  });
}

export function JournalPrompts({ hasHeading }: { hasHeading: boolean }): ReactElement | null {
  const today = useJournal((state) => state.today);
  const hasDream = useHasDreamOn(today);
  const lastMood = useLatestMood();
  if (hasDream === undefined || lastMood === undefined) return null;
  return (
    <Column gap="snug">
      {hasHeading && <SectionLabel>{t('today.journal')}</SectionLabel>}
      <Column gap="sm">
        {!hasDream && (
          <LinkCard
            icon={TAB_ICONS.dreams}
            title={t('today.logDream')}
            onPress={() => addRecord('dreams')}
          />
        )}
        <LinkCard
          icon={TAB_ICONS.mood}
          title={t('today.logMood')}
          subtitle={lastMood ? lastMoodText(lastMood, today) : undefined}
          onPress={() => addRecord('mood')}
        />
      </Column>
    </Column>
  );
}
