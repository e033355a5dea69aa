import { upsertById } from '@/domain/collections';
import { dateOf } from '@/domain/datetime';
import type { Checked } from '@/domain/records/problems';
import type { AlignmentRating, Value } from '@/domain/records/types';
import { ratingFromForm, type RatingForm } from '@/domain/values/forms';
import { withStatus } from '@/domain/values/tasks';
import { t } from '@/i18n';
import { services } from '@/services';

import { lookUp, simpleCommand } from './command';
import { deleteWithUndo, offerUndo } from './deletion';
import { readRatings } from './queries/values';
import { refresh } from './queryClient';
import { findValue } from './selectors';
import { useJournal } from './store';
import { edited, now } from './time';
import { dismissToastsAbout, showToast } from './toasts';

async function writeValue(value: Value): Promise<void> {
  const stamped = edited(value);
  await services.repository.save({ values: [stamped] });
  useJournal.setState(({ values }) => ({ values: upsertById(values, [stamped]) }));
}

export const saveValue = (value: Value): Promise<boolean> => simpleCommand(() => writeValue(value));

function setArchived(id: string, archived: boolean): Promise<boolean> {
  return simpleCommand(async () => {
    const value = findValue(useJournal.getState(), id);
    if (value) await writeValue({ ...value, archived });
    dismissToastsAbout(id);
  });
}

export const restoreValue = (id: string): Promise<boolean> => setArchived(id, false);

export async function archiveValue({ id, name }: Value): Promise<boolean> {
  const isStored = await setArchived(id, true);
  if (isStored)
    showToast({
      about: id,
      message: t('values.archivedToast', { name }),
      actions: [{ label: t('common.undo'), run: () => restoreValue(id) }],
    });
  return isStored;
}

export interface ValueDependants {
  openTasks: number;
  closedTasks: number;
  ratings: number;
}

export function countDependants(valueId: string): Promise<ValueDependants | undefined> {
  const { repository } = services;
  return lookUp(async () => ({
    openTasks: await repository.count('tasks', { valueId, status: 'open' }),
    closedTasks: await repository.count('tasks', { valueId, status: ['done', 'dropped'] }),
    ratings: await repository.count('alignmentRatings', { valueId }),
  }));
}

export type OpenTasksFate = 'drop' | { reassignTo: Value };

/** One change with one Undo. Without a `fate`, a value that has open tasks is refused. */
export function deleteValue({ id, name }: Value, fate?: OpenTasksFate): Promise<boolean> {
  const { repository } = services;
  return simpleCommand(async () => {
    const open = await repository.list('tasks', { where: { valueId: id, status: 'open' } });
    const tasks =
      fate &&
      open.map((task) =>
        edited(
          fate === 'drop'
            ? withStatus(task, 'dropped', now())
            : { ...task, valueId: fate.reassignTo.id },
        ),
      );
    await offerUndo(
      await repository.remove('values', id, { tasks }),
      t('values.deletedToast', { name }),
    );
  });
}

export function checkRating(
  form: RatingForm,
  rated: Pick<AlignmentRating, 'id' | 'valueId'>,
  opened: RatingForm,
): Checked<AlignmentRating> {
  return ratingFromForm(form, { ...rated, date: dateOf(now()) }, opened);
}

/**
 * Takes the place of the rating that counts on its day, and keeps its id so that a merge sees one
 * record. Any other that a merge left on that day stays, with its note.
 */
export function saveRating(rating: AlignmentRating): Promise<boolean> {
  const { repository } = services;
  return simpleCommand(async () => {
    const { valueId, date } = rating;
    const previous = (await readRatings(repository, { valueId, date })).at(-1);
    const replacement = edited({ ...rating, id: previous?.id ?? rating.id }, previous);
    await repository.save({ alignmentRatings: [replacement] });
    await refresh('ratings');
  });
}

export const deleteRating = (id: string): Promise<boolean> =>
  deleteWithUndo('alignmentRatings', id, t('values.ratingDeletedToast'));
