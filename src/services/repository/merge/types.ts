import type { MergeFacts } from '@/domain/merge/outcome';
import type { EntryList, EntryOf } from '@/domain/records/journal';

/**
 * A merge copies every row that the device lacks, inside the database. The plan holds only the
 * exceptions, so it grows with what differs and not with the journal.
 */
export interface MergePlan extends MergeFacts {
  /** How many rows only the file holds. */
  arriving: Record<EntryList, number>;
  /** The lists, other than dreams, in which both sides hold some row in different forms. */
  differing: Set<EntryList>;
  save: { [List in EntryList]: EntryOf[List][] };
  /** Ids that must not be in the journal afterwards, whichever side holds them. */
  gone: Record<EntryList, Set<string>>;
}
