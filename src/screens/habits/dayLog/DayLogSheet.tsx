import { useRef, useState, type ReactElement } from 'react';

import { findHabit, useHistory } from '@/application/selectors';
import { useJournal } from '@/application/store';
import { catchUp } from '@/application/time';
import { Note } from '@/components/common/Note';
import { present } from '@/components/overlays/overlays';
import { Sheet } from '@/components/overlays/Sheet';
import { EARLIEST_DAY, toDay, type Day } from '@/domain/calendar';
import { standingOn } from '@/domain/habits/figures';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';

import { HabitRing } from '../components/HabitRing';
import { DayNotes, type NotesHandle } from '../notes/DayNotes';
import { RestDaySwitch } from '../rests/RestDaySwitch';
import { progressOn } from '../wording';
import { AddAmount } from './AddAmount';
import { DayLogEntries } from './DayLogEntries';
import { DayStepper } from './DayStepper';

interface Props {
  opened: Habit;
  firstShown: Day;
  onClose(): void;
}

function DayLogSheet({ opened, firstShown, onClose }: Props): ReactElement {
  const habit = useJournal((state) => findHabit(state, opened.id)) ?? opened;
  const [day, setDay] = useState(firstShown);
  const history = useHistory(habit);
  const { today } = history;
  const notes = useRef<NotesHandle>(null);

  const leaveDay = (leave: () => void): void =>
    notes.current ? notes.current.whenSafe(leave) : leave();
  const stepBy = (step: number): void =>
    setDay((shown) => Math.min(today, Math.max(EARLIEST_DAY, shown + step)));

  return (
    <Sheet
      title={habit.name}
      subtitle={progressOn(habit, history, day)}
      leading={<HabitRing key={day} habit={habit} standing={standingOn(history, day)} />}
      onClose={() => leaveDay(onClose)}
    >
      <DayStepper day={day} today={today} onStep={(step) => leaveDay(() => stepBy(step))} />
      <DayLogEntries habit={habit} day={day} today={today} />
      {habit.archived ? (
        <Note text={t('log.archived')} />
      ) : (
        <>
          {/* After flying west, a note can open a day that has not come yet. */}
          {day <= today && <AddAmount key={day} habit={habit} history={history} day={day} />}
          <RestDaySwitch habit={habit} history={history} day={day} />
        </>
      )}
      <DayNotes key={day} ref={notes} habitId={habit.id} day={day} />
    </Sheet>
  );
}

/** Opens on today unless a day is given. */
export function showDayLog(habit: Habit, day: Day = toDay(catchUp())): void {
  present((close) => <DayLogSheet opened={habit} firstShown={day} onClose={close} />);
}
