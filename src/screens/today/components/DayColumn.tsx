import type { ReactElement } from 'react';

import { Column } from '@/components/common/Stack';
import type { Day } from '@/domain/calendar';
import { useTextScale } from '@/theme/textScale';

import { Greeting } from './Greeting';
import { HabitChips } from './HabitChips';
import { JournalButtons } from './JournalButtons';
import { MissCard } from './MissCard';
import { PastDayBar } from './PastDayBar';

const ROOMY_FROM = 600;

interface Props {
  width: number;
  hasJournalButtons: boolean;
  pastDay: Day | undefined;
  onShowDay(day: Day): void;
}

/** The greeting and the habits of the day that it shows. */
export function DayColumn({ width, hasJournalButtons, pastDay, onShowDay }: Props): ReactElement {
  const isRoomy = width / useTextScale() >= ROOMY_FROM;
  return (
    <Column gap="md" style={{ width }}>
      <Column gap="sm">
        <Greeting width={width} isRoomy={isRoomy} pastDay={pastDay} onShowDay={onShowDay} />
        {pastDay === undefined ? (
          <>
            {hasJournalButtons && <JournalButtons />}
            <MissCard onShowDay={onShowDay} />
          </>
        ) : (
          <PastDayBar day={pastDay} onShowDay={onShowDay} />
        )}
      </Column>
      <HabitChips columns={isRoomy ? 2 : 1} pastDay={pastDay} />
    </Column>
  );
}
