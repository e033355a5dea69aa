import { silenceOf } from '@/application/reminderSilence';
import { useJournal } from '@/application/store';
import type { Habit } from '@/domain/records/types';
import { MOST_TRIGGERS } from '@/domain/reminders/wanted';
import { t } from '@/i18n';
import { clockTime } from '@/i18n/dates';

/** "reminder 07:30", or in as few words why it will not ring. */
export function useReminderText({ id, reminderTime }: Habit): string | undefined {
  const silence = useJournal((state) => reminderTime && silenceOf(state, id));
  if (!reminderTime) return undefined;
  return silence
    ? t(`reminders.silent.${silence}`, { most: MOST_TRIGGERS })
    : t('reminders.at', { time: clockTime(reminderTime) });
}

/** A sentence for the editor, when the time that it shows will not ring. */
export function useSilenceNote(habitId: string | undefined): string | undefined {
  const silence = useJournal((state) => silenceOf(state, habitId));
  return silence && t(`reminders.${silence}`, { most: MOST_TRIGGERS });
}
