import { noteProblem, type NoteText } from '@/domain/habits/notes';
import type { HabitNote } from '@/domain/records/types';
import { isBlank } from '@/domain/text';
import { t } from '@/i18n';
import { services } from '@/services';

import { simpleCommand } from './command';
import { refresh } from './queryClient';
import { findHabit } from './selectors';
import { useJournal } from './store';
import { edited } from './time';
import { showToast } from './toasts';

async function writeNote({ id, habitId, date, text: typed }: NoteText): Promise<void> {
  const { repository } = services;
  const text = isBlank(typed) ? undefined : typed.trim();
  const [stored] = await repository.list('habitNotes', { where: { id } });
  if (text === stored?.text || !findHabit(useJournal.getState(), habitId)) return;
  if (text === undefined) await repository.save({}, { habitNotes: { id } });
  else
    await repository.save({
      habitNotes: [edited<HabitNote>({ ...stored, id, habitId, date, text })],
    });
  void refresh('notes');
}

const lastTyped = new Map<string, NoteText>();

/**
 * Stores a note as it is typed, and removes one that was cleared. Resolves to whether it is safe.
 * Keys that come faster than the disk share one write.
 */
export async function keepNote(note: NoteText): Promise<boolean> {
  if (noteProblem(note)) return false;
  lastTyped.set(note.id, note);
  const isKept = await simpleCommand(() => writeNote(lastTyped.get(note.id) ?? note));
  if (lastTyped.get(note.id) === note) lastTyped.delete(note.id);
  return isKept;
}

/** A removed note stays removed in merges, so text that follows it needs an id of its own. */
export const asNewNote = (note: NoteText): NoteText => ({ ...note, id: services.newId() });

export function offerNotesBack(cleared: NoteText[]): void {
  const notes = cleared.map(asNewNote);
  showToast({
    message: t('dayNotes.removed'),
    about: notes.map(({ habitId }) => habitId),
    actions: [{ label: t('common.undo'), run: () => Promise.all(notes.map(keepNote)) }],
  });
}
