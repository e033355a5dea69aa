import type * as z from 'zod/mini';

import type * as schemas from './schemas';

export type Dream = z.output<typeof schemas.dreamSchema>;
export type DreamElement = z.output<typeof schemas.dreamElementSchema>;
export type DreamEmotion = z.output<typeof schemas.dreamEmotionSchema>;
export type Habit = z.output<typeof schemas.habitSchema>;
export type HabitLog = z.output<typeof schemas.habitLogSchema>;
export type MoodEntry = z.output<typeof schemas.moodEntrySchema>;
export type Value = z.output<typeof schemas.valueSchema>;
export type AlignmentRating = z.output<typeof schemas.alignmentRatingSchema>;
export type Task = z.output<typeof schemas.taskSchema>;
export type Settings = z.output<typeof schemas.settingsSchema>;
