import { useHasAny } from '@/application/queries/useHasAny';
import { useJournal } from '@/application/store';

import type { TabName } from '../routes';

/** Whether the tab shows an empty state, which has an Add button of its own. `undefined` while loading. */
export function useIsTabEmpty(tab: TabName): boolean | undefined {
  const hasActiveHabits = useJournal((state) => state.habits.some((habit) => !habit.archived));
  const hasHabits = useJournal((state) => state.habits.length > 0);
  const hasValues = useJournal((state) => state.values.length > 0);
  const hasDreams = useHasAny('dreams', tab === 'dreams');
  const hasMoods = useHasAny('mood', tab === 'mood');
  const hasRecords = {
    today: hasActiveHabits,
    habits: hasHabits,
    values: hasValues,
    dreams: hasDreams,
    mood: hasMoods,
  }[tab];
  return hasRecords === undefined ? undefined : !hasRecords;
}
