import { check, type Problem } from '../records/problems';
import { habitNoteSchema } from '../records/schemas';
import type { HabitNote } from '../records/types';
import { isBlank } from '../text';

/** A day's note as typed, which may be blank. */
export type NoteText = Pick<HabitNote, 'id' | 'habitId' | 'date' | 'text'>;

export function noteProblem(note: NoteText): Problem | undefined {
  return isBlank(note.text) ? undefined : check(habitNoteSchema, note).problems?.text;
}
