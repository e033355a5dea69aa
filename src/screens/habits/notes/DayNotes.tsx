import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';

import { asNewNote, keepNote, offerNotesBack } from '@/application/habitNotes';
import { useRecordId } from '@/application/ids';
import { useNotesOn } from '@/application/queries/habitNotes';
import { confirmDiscard } from '@/components/forms/confirmDiscard';
import { TextField } from '@/components/forms/TextField';
import { toIsoDate, type Day } from '@/domain/calendar';
import { noteProblem, type NoteText } from '@/domain/habits/notes';
import { isBlank } from '@/domain/text';
import { t } from '@/i18n';
import { problemText } from '@/i18n/problems';
import { useTextScale } from '@/theme/textScale';

const NOTE_HEIGHT = 72;

export interface NotesHandle {
  /** Calls `leave` once what was typed is stored, or the user has agreed to lose it. */
  whenSafe(leave: () => void): void;
}

interface Editing {
  /** The notes as they stood before the first key. */
  before: NoteText[];
  typed: NoteText[];
}

async function finish({ before, typed }: Editing, leave: () => void): Promise<void> {
  const isKept = (await Promise.all(typed.map(keepNote))).every(Boolean);
  if (!isKept && !(await confirmDiscard())) return;
  leave();
  const cleared = before.filter(
    ({ text }, place) => !isBlank(text) && isBlank(typed[place]?.text ?? ''),
  );
  if (isKept && cleared.length > 0) offerNotesBack(cleared);
}

interface Props {
  habitId: string;
  day: Day;
  ref: Ref<NotesHandle>;
}

/** One day's note, stored as it is typed. There is no Save to forget. */
export function DayNotes({ habitId, day, ref }: Props): ReactElement {
  const height = NOTE_HEIGHT * useTextScale();
  const stored = useNotesOn(habitId, day);
  const blank = { id: useRecordId(undefined), habitId, date: toIsoDate(day), text: '' };
  const [editing, setEditing] = useState<Editing>();
  const notes = editing?.typed ?? (stored?.length ? stored : [blank]);

  useImperativeHandle(ref, () => ({
    whenSafe: (leave) => (editing ? void finish(editing, leave) : leave()),
  }));

  function change(note: NoteText, text: string): void {
    const changed = { ...note, text };
    void keepNote(changed);
    const next = isBlank(text) ? asNewNote(changed) : changed;
    setEditing({
      before: editing?.before ?? notes,
      typed: notes.map((other) => (other === note ? next : other)),
    });
  }

  return (
    <>
      {notes.map((note, place) => {
        const problem = noteProblem(note);
        return (
          <TextField
            key={place}
            multiline
            label={place === 0 ? t('dayNotes.field') : t('dayNotes.numbered', { place: place + 1 })}
            placeholder={t('dayNotes.placeholder')}
            readOnly={!stored && !editing}
            // It grows only once typed in, so that stepping through days moves no button.
            style={{ minHeight: height, maxHeight: editing ? undefined : height }}
            value={note.text}
            error={problem && problemText(problem)}
            onChange={(text) => change(note, text)}
          />
        );
      })}
    </>
  );
}
