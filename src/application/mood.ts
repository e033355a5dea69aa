import type { IsoDateTime } from '@/domain/datetime';
import { moodFromForm, type MoodForm } from '@/domain/mood/form';
import type { Checked } from '@/domain/records/problems';
import type { MoodEntry } from '@/domain/records/types';
import { services } from '@/services';

import { simpleCommand } from './command';
import { refresh } from './queryClient';
import { edited, now } from './time';

export function checkMood(form: MoodForm, id: string, original: IsoDateTime): Checked<MoodEntry> {
  return moodFromForm(form, { id, original, now: now(), zone: services.clock.zone });
}

export function saveMood(entry: MoodEntry, previous: MoodEntry | undefined): Promise<boolean> {
  return simpleCommand(async () => {
    await services.repository.save({ moodEntries: [edited(entry, previous)] });
    await refresh('mood');
  });
}

export function deleteMood(id: string): Promise<boolean> {
  return simpleCommand(async () => {
    await services.repository.remove('moodEntries', id);
    await refresh('mood');
  });
}
