import * as z from 'zod/mini';

import { sum } from '../collections';
import { progressThrough, type OnProgress } from '../progress';
import { decodeJson } from './decode';
import { BACKUP_VERSION, BackupError, MAX_BACKUP_MEGABYTES, type Backup } from './format';
import { dateTime, wholeNumber } from '../records/fields';
import {
  LIST_NAMES,
  parentIdOf,
  perList,
  REFERENCES,
  type ListName,
  type Lists,
  type RecordOf,
} from '../records/journal';
import { check, type FieldProblems, type Problem } from '../records/problems';
import * as schemas from '../records/schemas';

const RECORDS_BETWEEN_PAUSES = 5000;

const RECORD_SCHEMAS: { [Name in ListName]: z.ZodMiniType<RecordOf[Name]> } = {
  values: schemas.valueSchema,
  alignmentRatings: schemas.alignmentRatingSchema,
  tasks: schemas.taskSchema,
  habits: schemas.habitSchema,
  habitLogs: schemas.habitLogSchema,
  habitRests: schemas.habitRestSchema,
  habitNotes: schemas.habitNoteSchema,
  dreams: schemas.dreamSchema,
  dreamElements: schemas.dreamElementSchema,
  dreamEmotions: schemas.dreamEmotionSchema,
  moodEntries: schemas.moodEntrySchema,
};

const outlineSchema = z.object({
  version: wholeNumber(1, BACKUP_VERSION),
  exportedAt: dateTime,
  settings: schemas.settingsSchema,
  ...perList(() => z.array(z.unknown())),
});

function firstOf(problems: FieldProblems): { field: string; problem: Problem } {
  const [field, problem] = Object.entries(problems)[0] as [string, Problem];
  return { field, problem };
}

function readOutline(json: unknown): z.output<typeof outlineSchema> {
  if (typeof json !== 'object' || json === null || !('version' in json)) {
    throw new BackupError({ kind: 'notBackup' });
  }
  if (typeof json.version === 'number' && json.version > BACKUP_VERSION) {
    throw new BackupError({ kind: 'newerVersion', version: json.version });
  }
  const outline = check(outlineSchema, { habitRests: [], habitNotes: [], ...json });
  if (!outline.valid) throw new BackupError({ kind: 'field', ...firstOf(outline.problems) });
  return outline.valid;
}

function readRecord(
  list: ListName,
  raw: unknown,
  place: number,
  ids: Record<ListName, Set<string>>,
): RecordOf[ListName] {
  const refusal = (problems: FieldProblems): BackupError => {
    const id: unknown = (raw as { id?: unknown } | null)?.id;
    return new BackupError({
      kind: 'record',
      list,
      place,
      id: typeof id === 'string' ? id : undefined,
      ...firstOf(problems),
    });
  };
  const { valid: record, problems } = check<RecordOf[ListName]>(RECORD_SCHEMAS[list], raw);
  if (!record) throw refusal(problems);
  if (ids[list].has(record.id)) throw refusal({ id: { kind: 'repeatedId' } });
  for (const reference of REFERENCES) {
    const parentId = reference.list === list ? parentIdOf(record, reference) : undefined;
    if (parentId !== undefined && !ids[reference.parent].has(parentId)) {
      throw refusal({ [reference.field]: { kind: 'missingRecord' } });
    }
  }
  ids[list].add(record.id);
  return record;
}

export interface BackupSource {
  size: number;
  bytes(): Promise<Uint8Array>;
}

const letScreenDraw = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Checks a whole file, and throws a `BackupError` at the first thing wrong with it. */
export async function readBackup(source: BackupSource, onProgress?: OnProgress): Promise<Backup> {
  if (source.size > MAX_BACKUP_MEGABYTES * 1024 * 1024) throw new BackupError({ kind: 'tooLarge' });
  const outline = readOutline(decodeJson(await source.bytes()));

  const advance = progressThrough(sum(LIST_NAMES.map((list) => outline[list].length)), onProgress);
  const ids = perList(() => new Set<string>());
  const lists = perList((): RecordOf[ListName][] => []);
  for (const list of LIST_NAMES) {
    for (const raw of outline[list]) {
      const read = lists[list].push(readRecord(list, raw, lists[list].length + 1, ids));
      if (read % RECORDS_BETWEEN_PAUSES === 0) {
        advance(RECORDS_BETWEEN_PAUSES);
        await letScreenDraw();
      }
    }
  }
  return {
    exportedAt: outline.exportedAt,
    journal: { settings: outline.settings, ...(lists as Lists) },
  };
}
