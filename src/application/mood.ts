import { moodFromForm, type MoodContext, type MoodForm } from '@/domain/mood/form';
import type { Checked } from '@/domain/records/problems';
import type { MoodEntry } from '@/domain/records/types';
import { t } from '@/i18n';
import { services } from '@/services';

import { simpleCommand } from './command';
import { deleteWithUndo } from './deletion';
import { refresh } from './queryClient';
import { edited, now } from './time';

export function checkMood(
  form: MoodForm,
  entry: Omit<MoodContext, 'now' | 'zone'>,
): Checked<MoodEntry> {
  return moodFromForm(form, { ...entry, now: now(), zone: services.clock.zone });
}

export function saveMood(entry: MoodEntry, previous: MoodEntry | undefined): Promise<boolean> {
  return simpleCommand(async () => {
    await services.repository.save({ moodEntries: [edited(entry, previous)] });
    await refresh('mood');
  });
}

export const deleteMood = (id: string): Promise<boolean> =>
  deleteWithUndo('moodEntries', id, t('mood.deletedToast'));
