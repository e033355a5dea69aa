import * as z from 'zod/mini';

import { checkEntry, type Entry } from './entries';
import {
  BACKUP_VERSION,
  BackupError,
  type BackupFault,
  type BackupHead,
  type RecordPlace,
} from './format';
import { dateTime, optional, wholeNumber } from '../records/fields';
import {
  ENTRY_LISTS,
  LIST_NAMES,
  parentIdOf,
  REFERENCES,
  type EntryList,
} from '../records/journal';
import { check, type FieldProblems, type Problem } from '../records/problems';
import { settingsSchema } from '../records/schemas';

const VERSION_1_LISTS: EntryList[] = LIST_NAMES.filter(
  (list) => list !== 'habitRests' && list !== 'habitNotes',
);
// Other apps also have a version, habits, logs and tasks.
const LISTS_THAT_MAKE_A_BACKUP = 5;

const anyList = z.array(z.unknown());
const outlineSchema = z.object({
  version: wholeNumber(1, BACKUP_VERSION),
  exportedAt: dateTime,
  settings: settingsSchema,
  ...Object.fromEntries(
    ENTRY_LISTS.map((list) => [list, VERSION_1_LISTS.includes(list) ? anyList : optional(anyList)]),
  ),
});
const OUTLINE_KEYS = new Set(Object.keys(outlineSchema.shape));

function firstOf(problems: FieldProblems): { field: string; problem: Problem } {
  const [field, problem] = Object.entries(problems)[0] as [string, Problem];
  return { field, problem };
}

interface Inspection {
  onMember(key: string, value: unknown): void;
  onItems(key: string, items: unknown[]): void;
  /** Throws a `BackupError` for the most telling fault. */
  conclude(): BackupHead;
}

/**
 * Checks a file's members in whatever order they come. A bad record is only reported at the end,
 * when it is known that the file is ours and not from a newer release.
 */
export function inspectBackup(onEntries: (list: EntryList, entries: Entry[]) => void): Inspection {
  const outline: Record<string, unknown> = {};
  const sizes = new Map<EntryList, number>();
  const parentIds = new Map<EntryList, Set<string>>(
    REFERENCES.map(({ parent }) => [parent, new Set()]),
  );
  const links = REFERENCES.map((reference) => ({
    ...reference,
    firstUses: new Map<string, RecordPlace>(),
  }));
  let badRecord: BackupFault | undefined;

  function noteLinks(list: EntryList, entries: Entry[], before: number): void {
    const ids = parentIds.get(list);
    if (ids) for (const { id } of entries) ids.add(id);
    for (const link of links.filter((reference) => reference.list === list)) {
      entries.forEach((entry, step) => {
        const parentId = parentIdOf(entry, link);
        if (parentId !== undefined && !link.firstUses.has(parentId))
          link.firstUses.set(parentId, { list, place: before + step + 1, id: entry.id });
      });
    }
  }

  function brokenLink(): BackupFault | undefined {
    for (const { field, parent, firstUses } of links) {
      for (const [parentId, place] of firstUses) {
        if (!parentIds.get(parent)?.has(parentId))
          return { kind: 'record', ...place, field, problem: { kind: 'missingRecord' } };
      }
    }
    return undefined;
  }

  return {
    onMember(key, value) {
      if (OUTLINE_KEYS.has(key)) outline[key] = value;
    },

    onItems(key, items) {
      const list = ENTRY_LISTS.find((name) => name === key);
      if (!list || badRecord) return;
      const before = sizes.get(list) ?? 0;
      const entries: Entry[] = [];
      for (const item of items) {
        const { valid, problems } = checkEntry(list, item);
        if (!valid) {
          const id: unknown = (item as { id?: unknown } | null)?.id;
          const place = before + entries.length + 1;
          const where = { list, place, id: typeof id === 'string' ? id : undefined };
          badRecord = { kind: 'record', ...where, ...firstOf(problems) };
          return;
        }
        entries.push(valid);
      }
      sizes.set(list, before + entries.length);
      noteLinks(list, entries, before);
      onEntries(list, entries);
    },

    conclude() {
      if (VERSION_1_LISTS.filter((list) => list in outline).length < LISTS_THAT_MAKE_A_BACKUP)
        throw new BackupError({ kind: 'notBackup' });
      const { version } = outline;
      if (typeof version === 'number' && version > BACKUP_VERSION)
        throw new BackupError({ kind: 'newerVersion', version });
      const { valid, problems } = check(outlineSchema, outline);
      if (!valid) throw new BackupError({ kind: 'field', ...firstOf(problems) });
      const fault = badRecord ?? brokenLink();
      if (fault) throw new BackupError(fault);
      return { exportedAt: valid.exportedAt, settings: valid.settings };
    },
  };
}
