import type { HabitHistory } from '@/domain/habits/habitHistory';
import type { Habit } from '@/domain/records/types';

import { activeHabits, countsOf, historyIn, restsOf } from './selectors';
import type { JournalState } from './store';

const known = new WeakMap<Habit, HabitHistory>();
let latest: readonly HabitHistory[] = [];

function keptHistory(state: JournalState, habit: Habit): HabitHistory {
  const [kept, rests] = [known.get(habit), restsOf(state, habit.id)];
  const isCurrent =
    kept?.rests === rests &&
    kept.counts === countsOf(state, habit.id) &&
    kept.today === state.today &&
    kept.weekStart === state.settings.weekStart;
  if (isCurrent) return kept;
  const fresh = { ...historyIn(state, habit), habit, rests };
  known.set(habit, fresh);
  return fresh;
}

/** Whatever has not changed keeps its identity, the list included, so a tap redraws one habit. */
export function activeHistories(state: JournalState): readonly HabitHistory[] {
  const histories = activeHabits(state).map((habit) => keptHistory(state, habit));
  if (histories.length !== latest.length || histories.some((one, place) => one !== latest[place]))
    latest = histories;
  return latest;
}
