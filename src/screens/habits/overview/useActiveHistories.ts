import { useDeferredValue } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { activeHabits, useViewpoint } from '@/application/selectors';
import { useJournal } from '@/application/store';
import { NO_COUNTS } from '@/domain/habits/dayCounts';
import { historyOf, type History } from '@/domain/habits/history';
import type { Habit } from '@/domain/records/types';

export type HabitHistory = History & { habit: Habit };

/** A new log reaches these after its tick is drawn, so that figures over every habit never hold up a tap. */
export function useActiveHistories(): HabitHistory[] {
  const habits = useJournal(useShallow(activeHabits));
  const counts = useDeferredValue(useJournal((state) => state.counts));
  const rests = useJournal((state) => state.rests);
  const viewpoint = useViewpoint();
  return habits.map((habit) => ({
    ...historyOf(habit, counts.get(habit.id) ?? NO_COUNTS, rests.get(habit.id) ?? [], viewpoint),
    habit,
  }));
}
