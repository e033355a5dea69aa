import { useHasDreams } from '@/application/queries/dreams';
import { useHasMoods } from '@/application/queries/mood';
import { useJournal } from '@/application/store';

import type { TabName } from '../routes';

/** Whether the tab shows an empty state, which has an Add button of its own. `undefined` while loading. */
export function useIsTabEmpty(tab: TabName): boolean | undefined {
  const hasActiveHabits = useJournal((state) => state.habits.some((habit) => !habit.archived));
  const hasHabits = useJournal((state) => state.habits.length > 0);
  const hasValues = useJournal((state) => state.values.length > 0);
  const hasDreams = useHasDreams(tab === 'dreams');
  const hasMoods = useHasMoods(tab === 'mood');
  const hasRecords = {
    today: hasActiveHabits,
    habits: hasHabits,
    values: hasValues,
    dreams: hasDreams,
    mood: hasMoods,
  }[tab];
  return hasRecords === undefined ? undefined : !hasRecords;
}
