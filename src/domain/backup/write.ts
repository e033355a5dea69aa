import { checkEntry, type Entry } from './entries';
import { BACKUP_VERSION } from './format';
import type { IsoDateTime } from '../datetime';
import {
  DEFAULT_SETTINGS,
  LIST_NAMES,
  parentIdOf,
  REFERENCES,
  type EntryList,
} from '../records/journal';
import { check } from '../records/problems';
import { settingsSchema } from '../records/schemas';
import type { Habit, Value } from '../records/types';

interface WriterOptions {
  exportedAt: IsoDateTime;
  /** Names the stand-in for a habit or value that damage has taken from its logs or tasks. */
  standInName(list: 'habits' | 'values', number: number): string;
}

interface BackupWriter {
  /** Lists must come one after another, parents first. */
  add(list: EntryList, rows: readonly object[]): void;
  /** Gives false if anything had to be left out or made up. */
  finish(settings: object | undefined): boolean;
}

function standIn(
  list: 'habits' | 'values',
  id: string,
  name: string,
  createdAt: string,
): Habit | Value {
  const common = { id, name, archived: false };
  return list === 'values'
    ? { ...common, domain: 'other', importance: 5 }
    : { ...common, icon: 'star', color: '#2F66A8', period: 'daily', target: 1, createdAt };
}

/** Writes a file that imports, whatever rows it is given. */
export function createBackupWriter(
  put: (text: string) => void,
  { exportedAt, standInName }: WriterOptions,
): BackupWriter {
  // These two are written last, when it is known whether they need stand-ins.
  const parents = { values: new Map<string, Entry>(), habits: new Map<string, Entry>() };
  const dreamIds = new Set<string>();
  const begun: EntryList[] = [];
  let isWhole = true;

  /** A row with a bad optional field is kept without it. */
  function importable(list: EntryList, row: object): Entry | undefined {
    const { valid, problems } = checkEntry(list, row);
    if (valid) return valid;
    isWhole = false;
    const cleared = Object.keys(problems).map((path) => [path.split('.')[0], undefined]);
    return checkEntry(list, { ...row, ...Object.fromEntries(cleared) }).valid;
  }

  function provideParent(parent: EntryList, id: string | undefined): boolean {
    if (id === undefined) return true;
    if (parent !== 'habits' && parent !== 'values') return dreamIds.has(id);
    const known = parents[parent];
    if (!known.has(id)) {
      isWhole = false;
      known.set(id, standIn(parent, id, standInName(parent, known.size + 1), exportedAt));
    }
    return true;
  }

  function write(list: EntryList, entries: readonly Entry[]): void {
    if (entries.length === 0) return;
    const isOpen = begun.at(-1) === list;
    const start = isOpen ? ',' : `${begun.length > 0 ? ']' : ''},"${list}":[`;
    if (!isOpen) begun.push(list);
    put(start + JSON.stringify(entries).slice(1, -1));
  }

  put(JSON.stringify({ version: BACKUP_VERSION, exportedAt }).slice(0, -1));

  return {
    add(list, rows) {
      const link = REFERENCES.find((reference) => reference.list === list);
      const entries = rows
        .map((row) => importable(list, row))
        .filter((entry) => entry !== undefined)
        .filter((entry) => !link || provideParent(link.parent, parentIdOf(entry, link)));
      isWhole &&= entries.length === rows.length;
      if (list === 'dreams') for (const { id } of entries) dreamIds.add(id);
      if (list !== 'habits' && list !== 'values') write(list, entries);
      else for (const entry of entries) parents[list].set(entry.id, entry);
    },

    finish(stored) {
      write('values', [...parents.values.values()]);
      write('habits', [...parents.habits.values()]);
      const { valid: settings } = check(settingsSchema, stored);
      const empty = LIST_NAMES.filter((list) => !begun.includes(list)).map((list) => [list, []]);
      const rest = { ...Object.fromEntries(empty), settings: settings ?? DEFAULT_SETTINGS };
      put(`${begun.length > 0 ? ']' : ''},${JSON.stringify(rest).slice(1)}`);
      return isWhole && settings !== undefined;
    },
  };
}
