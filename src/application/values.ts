import { upsertById } from '@/domain/collections';
import { dateOf } from '@/domain/datetime';
import type { Checked } from '@/domain/records/problems';
import type { AlignmentRating, Value } from '@/domain/records/types';
import { alignmentHistory } from '@/domain/values/alignment';
import { ratingFromForm, type RatingForm } from '@/domain/values/forms';
import { t } from '@/i18n';
import { services } from '@/services';

import { lookUp, simpleCommand } from './command';
import { refresh } from './queryClient';
import { findValue } from './selectors';
import { useJournal } from './store';
import { edited, now } from './time';
import { showToast } from './toasts';

async function store(value: Value): Promise<void> {
  const stamped = edited(value);
  await services.repository.save({ values: [stamped] });
  useJournal.setState(({ values }) => ({ values: upsertById(values, [stamped]) }));
}

export const saveValue = (value: Value): Promise<boolean> => simpleCommand(() => store(value));

function setArchived(id: string, archived: boolean): Promise<boolean> {
  return simpleCommand(async () => {
    const value = findValue(useJournal.getState(), id);
    if (value) await store({ ...value, archived });
  });
}

export const restoreValue = (id: string): Promise<boolean> => setArchived(id, false);

export async function archiveValue({ id, name }: Value): Promise<boolean> {
  const isStored = await setArchived(id, true);
  if (isStored)
    showToast({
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

export function deleteValue(id: string): Promise<boolean> {
  return simpleCommand(async () => {
    await services.repository.remove('values', id);
    useJournal.setState(({ values, habits }) => ({
      values: values.filter((value) => value.id !== id),
      habits: habits.map((habit) =>
        habit.valueId === id ? { ...habit, valueId: undefined } : habit,
      ),
    }));
    await Promise.all([refresh('tasks'), refresh('ratings')]);
  });
}

export function checkRating(
  form: RatingForm,
  id: string,
  valueId: string,
): Checked<AlignmentRating> {
  return ratingFromForm(form, { id, valueId, date: dateOf(now()) });
}

/** Takes the place of any rating from the same day, and keeps its id so that a merge sees one record. */
export function saveRating(rating: AlignmentRating): Promise<boolean> {
  return simpleCommand(async () => {
    const sameDay = { valueId: rating.valueId, date: rating.date };
    const [previous] = alignmentHistory(
      await services.repository.list('alignmentRatings', { where: sameDay }),
      services.clock.zone,
    );
    const replacement = edited({ ...rating, id: previous?.id ?? rating.id }, previous);
    await services.repository.save(
      { alignmentRatings: [replacement] },
      { alignmentRatings: sameDay },
    );
    await refresh('ratings');
  });
}
