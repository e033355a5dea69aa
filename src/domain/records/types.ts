import type * as z from 'zod/mini';

import type { IsoDate } from '../calendar';
import type { IsoDateTime } from '../datetime';
import type * as schemas from './schemas';

export type Dream = z.output<typeof schemas.dreamSchema>;
export type DreamElement = z.output<typeof schemas.dreamElementSchema>;
export type DreamEmotion = z.output<typeof schemas.dreamEmotionSchema>;
export type Habit = z.output<typeof schemas.habitSchema>;
export type HabitLog = z.output<typeof schemas.habitLogSchema>;
export type HabitRest = z.output<typeof schemas.habitRestSchema>;
export type HabitNote = z.output<typeof schemas.habitNoteSchema>;
export type MoodEntry = z.output<typeof schemas.moodEntrySchema>;
export type Value = z.output<typeof schemas.valueSchema>;
export type AlignmentRating = z.output<typeof schemas.alignmentRatingSchema>;
export type Task = z.output<typeof schemas.taskSchema>;
export type SettledDay = z.output<typeof schemas.settledDaySchema>;

/** When each field last changed. `others` dates the fields that are not named. */
export type FieldStamps = Partial<Record<string, IsoDateTime>>;

export interface Stamped {
  id: string;
  updatedAt?: IsoDateTime;
  fieldStamps?: FieldStamps;
}

/** What one device remembers beside its settings. It is never exported. */
interface DeviceMarks {
  /** The day on which Today's question about yesterday was dismissed. */
  missDismissedOn?: IsoDate;
  lastExportAt?: IsoDateTime;
  /** The day of the first change that no export holds. */
  unexportedSince?: IsoDate;
  exportPutOffOn?: IsoDate;
}

export type Settings = z.output<typeof schemas.settingsSchema> & DeviceMarks;
