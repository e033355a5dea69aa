import { useJournal } from '@/application/store';
import type { Option } from '@/components/forms/Choices';

/** The active values, and the one already linked even if it is archived. */
export function useValueOptions(linkedId: string | undefined): Option<string | undefined>[] {
  return useJournal((state) => state.values)
    .filter(({ id, archived }) => !archived || id === linkedId)
    .map(({ id, name }) => ({ value: id, label: name }));
}
