import { NO_COUNTS, type DayCounts } from '@/domain/habits/dayCounts';
import { historyOf, type History, type Viewpoint } from '@/domain/habits/history';
import { holdsDay } from '@/domain/habits/restEdits';
import type { Habit, HabitRest, Value } from '@/domain/records/types';

import { useJournal, type JournalState } from './store';

export const findHabit = (state: JournalState, id: string | undefined): Habit | undefined =>
  state.habits.find((habit) => habit.id === id);

export const findValue = (state: JournalState, id: string | undefined): Value | undefined =>
  state.values.find((value) => value.id === id);

export const countsOf = (state: Pick<JournalState, 'counts'>, habitId: string): DayCounts =>
  state.counts.get(habitId) ?? NO_COUNTS;

const NO_RESTS: readonly HabitRest[] = [];

export const restsOf = (state: JournalState, habitId: string): readonly HabitRest[] =>
  state.rests.get(habitId) ?? NO_RESTS;

export const isRestingNow = (state: JournalState, habitId: string): boolean =>
  restsOf(state, habitId).some((rest) => holdsDay(rest, state.today));

export const viewpointOf = ({ today, settings }: JournalState): Viewpoint => ({
  today,
  weekStart: settings.weekStart,
});

export const historyIn = (state: JournalState, habit: Habit): History =>
  historyOf(habit, countsOf(state, habit.id), restsOf(state, habit.id), viewpointOf(state));

export const activeHabits = (state: JournalState): Habit[] =>
  state.habits.filter((habit) => !habit.archived);

export function useViewpoint(): Viewpoint {
  const today = useJournal((state) => state.today);
  const weekStart = useJournal((state) => state.settings.weekStart);
  return { today, weekStart };
}

/** Re-renders for this habit's logs alone, so a tap leaves the other habits untouched. */
export function useHistory(habit: Habit): History {
  const counts = useJournal((state) => countsOf(state, habit.id));
  const rests = useJournal((state) => restsOf(state, habit.id));
  return historyOf(habit, counts, rests, useViewpoint());
}
