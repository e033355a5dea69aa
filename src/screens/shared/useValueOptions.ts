import { useJournal } from '@/application/store';
import type { Option } from '@/components/forms/Choices';

/** The active values, and any already linked or chosen even if it is archived. */
export function useValueOptions(
  ...linkedIds: (string | undefined)[]
): Option<string | undefined>[] {
  return useJournal((state) => state.values)
    .filter(({ id, archived }) => !archived || linkedIds.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));
}
