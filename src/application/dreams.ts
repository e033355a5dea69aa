import type { DreamEntry } from '@/domain/dreams/entries';
import { dreamFromForm, type DreamDraft, type DreamForm } from '@/domain/dreams/form';
import type { Checked } from '@/domain/records/problems';
import { t } from '@/i18n';
import { services } from '@/services';

import { simpleCommand } from './command';
import { offerUndo } from './deletion';
import { refresh } from './queryClient';
import { edited, now } from './time';

export function checkDream(
  form: DreamForm,
  id: string,
  stored: DreamEntry | undefined,
): Checked<DreamEntry> {
  return dreamFromForm(form, { id, stored, now: now(), newId: services.newId });
}

/**
 * One editor's hold on its draft. Save, Discard, Delete and Replace end it,
 * after which an autosave that was still on its way does nothing.
 */
export interface DraftSession {
  draftId: string;
  /** Its turn among all beginnings and endings. */
  began: number;
}

let lastTurn = 0;
let allEndedAt = 0;
const endedAt = new Map<string, number>();

export const beginDraft = (draftId: string): DraftSession => ({ draftId, began: ++lastTurn });

/** Ends the sessions of one draft, or of all. */
export function endDrafts(draftId?: string): void {
  if (draftId === undefined) allEndedAt = ++lastTurn;
  else endedAt.set(draftId, ++lastTurn);
}

/** Stores the edits as they stand; `undefined` means that the form is back to what is saved. */
export function keepDraft(
  { draftId: id, began }: DraftSession,
  form: DreamDraft['form'] | undefined,
): Promise<boolean> {
  return simpleCommand(async () => {
    if (began < Math.max(allEndedAt, endedAt.get(id) ?? 0)) return;
    if (form) await services.repository.save({ dreamDrafts: [{ id, form }] });
    else await services.repository.remove('dreamDrafts', id);
    await refresh('drafts');
  });
}

function endingDraft(draftId: string, write: () => Promise<unknown>): Promise<boolean> {
  return simpleCommand(async () => {
    await write();
    endDrafts(draftId);
    await Promise.all([refresh('dreams'), refresh('drafts')]);
  });
}

export function saveDream(
  { dream, elements, emotions }: DreamEntry,
  draftId: string,
): Promise<boolean> {
  const ofDream = { dreamId: dream.id };
  return endingDraft(draftId, () =>
    services.repository.save(
      { dreams: [edited(dream)], dreamElements: elements, dreamEmotions: emotions },
      { dreamElements: ofDream, dreamEmotions: ofDream, dreamDrafts: { id: draftId } },
    ),
  );
}

export function discardDraft(draftId: string): Promise<boolean> {
  return endingDraft(draftId, () => services.repository.remove('dreamDrafts', draftId));
}

export function deleteDream(id: string): Promise<boolean> {
  return simpleCommand(async () => {
    const removed = await services.repository.remove('dreams', id);
    endDrafts(id);
    await offerUndo(removed, t('dreams.deletedToast'));
  });
}
