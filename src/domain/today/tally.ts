import { sequence, type Day, type DayRange } from '../calendar';
import { dueOn } from '../habits/due';
import type { History } from '../habits/history';

/** How a day went across all habits: "2 of 4 done". */
export interface DayTally {
  day: Day;
  done: number;
  of: number;
  /** Habits that a rest kept out of the count. */
  resting: number;
}

type Mark = 'done' | 'due' | 'resting' | 'free';

function markOn(history: History, day: Day): Mark {
  const isResting = day >= history.startDay && history.isResting(day);
  return dueOn(history, day) ?? (isResting ? 'resting' : 'free');
}

/** Counted back from today. A tap replaces one history, so the others' days are not judged again. */
const knownMarks = new WeakMap<History, Mark[]>();

function marksBackTo(history: History, first: Day): Mark[] {
  const marks = knownMarks.get(history) ?? [];
  knownMarks.set(history, marks);
  while (marks.length <= history.today - first)
    marks.push(markOn(history, history.today - marks.length));
  return marks;
}

export function tallyDays(histories: readonly History[], { first, last }: DayRange): DayTally[] {
  const tallies = sequence(first, last).map((day) => ({ day, done: 0, of: 0, resting: 0 }));
  for (const history of histories) {
    const marks = marksBackTo(history, first);
    for (const tally of tallies) {
      const mark = marks[history.today - tally.day];
      if (mark === 'done') tally.done++;
      if (mark === 'done' || mark === 'due') tally.of++;
      if (mark === 'resting') tally.resting++;
    }
  }
  return tallies;
}

export const isFinished = ({ done, of }: DayTally): boolean => of > 0 && done === of;
