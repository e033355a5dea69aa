import { useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { restHabits, resumeHabits } from '@/application/rests';
import { activeHabits, isRestingNow } from '@/application/selectors';
import { useJournal } from '@/application/store';
import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { useForm } from '@/components/forms/useForm';
import { present } from '@/components/overlays/overlays';
import { Sheet } from '@/components/overlays/Sheet';
import { toDay } from '@/domain/calendar';
import type { IsoDateTime } from '@/domain/datetime';
import { breakFrom, spanFromDates, type BreakDates } from '@/domain/habits/breakForm';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { namesOrCount } from '@/i18n/habitPhrases';
import { spoken } from '@/i18n/phrases';

import { restLengthText } from '../wording';
import { BreakDateFields } from './BreakDateFields';
import { HabitChecklist } from './HabitChecklist';

/** "Rest 3 habits for 9 days" */
function summary(count: number, dates: BreakDates): string {
  if (count === 0) return t('rests.chooseHabit');
  const habits = t('habits.count', { count });
  const { valid: span } = spanFromDates(dates);
  if (!span) return t('rests.rest', { habits });
  const length = restLengthText(span);
  return length ? t('rests.restFor', { habits, length }) : t('rests.restUntilResumed', { habits });
}

/** Habits that were rested together can come back together. */
function ResumeOffer({ onResumed }: { onResumed(): void }): ReactElement | null {
  const resting = useJournal(
    useShallow((state) => activeHabits(state).filter(({ id }) => isRestingNow(state, id))),
  );
  if (resting.length === 0) return null;
  return (
    <Note text={t('rests.restingNow', { names: spoken(...resting.map(({ name }) => name)) })}>
      <Button
        kind="secondary"
        label={t('rests.resumeNamed', { name: namesOrCount(resting) })}
        onPress={async () => (await resumeHabits(resting.map(({ id }) => id))) && onResumed()}
      />
    </Note>
  );
}

interface Props {
  firstChosen: string[];
  onClose(): void;
}

function BreakSheet({ firstChosen, onClose }: Props): ReactElement {
  const habits = useJournal(useShallow(activeHabits));
  const [chosen, setChosen] = useState(
    habits.length === 1 ? habits.map(({ id }) => id) : firstChosen,
  );
  // The habit that the sheet was opened for must be in view, however long the list is.
  const rank = ({ id }: Habit): number => (firstChosen.includes(id) ? 0 : 1);
  const listed = [...habits].sort((a, b) => rank(a) - rank(b));
  const form = useForm({
    initial: (moment: IsoDateTime) => breakFrom(toDay(moment)),
    check: spanFromDates,
    save: async ({ from, until }) =>
      chosen.length > 0 && restHabits(chosen, toDay(from), until ? toDay(until) : undefined),
    onSaved: onClose,
  });
  return (
    <Sheet
      title={t('rests.takeBreak')}
      subtitle={t('rests.breakBody')}
      onClose={onClose}
      footer={
        <Button
          label={summary(chosen.length, form.values)}
          disabled={chosen.length === 0}
          onPress={form.submit}
        />
      }
    >
      {firstChosen.length === 0 && <ResumeOffer onResumed={onClose} />}
      <BreakDateFields form={form} />
      <HabitChecklist habits={listed} chosen={chosen} onChange={setChosen} />
    </Sheet>
  );
}

export function showBreak(habitIds: string[] = []): void {
  present((close) => <BreakSheet firstChosen={habitIds} onClose={close} />);
}
