import * as z from 'zod/mini';

import { stampNamesFor } from '../merge/fieldStamps';
import { dateTime, id, optional } from '../records/fields';
import type { EntryList, EntryOf } from '../records/journal';
import { check, type Checked } from '../records/problems';
import * as schemas from '../records/schemas';

export type Entry = EntryOf[EntryList];

function stamped<Item>(schema: z.ZodMiniObject & z.ZodMiniType<Item>): z.ZodMiniType<Item> {
  const stamps = stampNamesFor(Object.keys(schema.shape)).map((name) => [name, optional(dateTime)]);
  const fieldStamps = optional(z.object(Object.fromEntries(stamps)));
  return z.safeExtend(schema as z.ZodMiniObject, { fieldStamps }) as unknown as z.ZodMiniType<Item>;
}

const keptId = z.object({ id });

const ENTRY_SCHEMAS: { [Name in EntryList]: z.ZodMiniType<EntryOf[Name]> } = {
  values: stamped(schemas.valueSchema),
  alignmentRatings: stamped(schemas.alignmentRatingSchema),
  tasks: stamped(schemas.taskSchema),
  habits: stamped(schemas.habitSchema),
  // Nine records in ten are logs, and a compiled schema checks them several times faster.
  habitLogs: z.compile(schemas.habitLogSchema),
  habitRests: stamped(schemas.habitRestSchema),
  habitNotes: stamped(schemas.habitNoteSchema),
  dreams: stamped(schemas.dreamSchema),
  dreamElements: schemas.dreamElementSchema,
  dreamEmotions: schemas.dreamEmotionSchema,
  moodEntries: stamped(schemas.moodEntrySchema),
  removedLogs: keptId,
  removedRests: keptId,
  removedNotes: keptId,
  settledDays: schemas.settledDaySchema,
};

/** Export and import share this check, so that whatever is written can be read. */
export const checkEntry = (list: EntryList, raw: unknown): Checked<Entry> =>
  check<Entry>(ENTRY_SCHEMAS[list], raw);
