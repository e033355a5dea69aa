import { useState } from 'react';

import { checkDream, saveDream } from '@/application/dreams';
import { useRecordId } from '@/application/ids';
import { useForm, type Form } from '@/components/forms/useForm';
import { dateOf } from '@/domain/datetime';
import type { DreamEntry } from '@/domain/dreams/entries';
import { dreamToForm, type DreamDraft, type DreamForm } from '@/domain/dreams/form';
import { showRecord } from '@/navigation/actions';

import { useMarkDraftOpen } from './openDraft';
import { useAutosave } from './useAutosave';

export interface DreamEditing {
  form: Form<DreamForm>;
  isNew: boolean;
  draftId: string;
  isFromDraft: boolean;
  /** Resolves to whether the draft is safe. */
  saveDraftNow(): Promise<boolean>;
}

/** `findDraft` is asked once, as the editor opens. */
export function useDreamForm(
  entry: DreamEntry | undefined,
  findDraft: () => DreamDraft | undefined,
): DreamEditing {
  const id = useRecordId(entry?.dream.id);
  const [draft] = useState(findDraft);
  const draftId = draft?.id ?? id;
  useMarkDraftOpen(draftId);
  const form = useForm({
    initial: (moment) => dreamToForm(entry, draft?.form.date ?? dateOf(moment)),
    draft: draft?.form,
    check: (values: DreamForm) => checkDream(values, id, entry),
    save: (dream) => saveDream(dream, draftId),
    onSaved: () => showRecord('dreams', id),
  });
  const edits = entry ? form.edits : { ...form.edits, date: form.values.date };
  const saveDraftNow = useAutosave(draftId, form.isDirty ? edits : undefined, draft?.form);
  return { form, isNew: !entry, draftId, isFromDraft: draft !== undefined, saveDraftNow };
}
