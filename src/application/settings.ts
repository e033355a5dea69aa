import type { WeekStart } from '@/domain/calendar';
import { streakChanges, type StreakChange } from '@/domain/habits/streaks';
import type { Settings } from '@/domain/records/types';
import { services } from '@/services';
import { SETTINGS_ID } from '@/services/repository/types';

import { simpleCommand } from './command';
import { askAndSyncReminders } from './reminders';
import { historyIn } from './selectors';
import { useJournal } from './store';

/** For use inside a command. */
export async function storeSettings(change: Partial<Settings>): Promise<void> {
  const settings = { ...useJournal.getState().settings, ...change };
  await services.repository.save({ settings: [{ ...settings, id: SETTINGS_ID }] });
  useJournal.setState({ settings });
}

export const changeSettings = (change: Partial<Settings>): Promise<boolean> =>
  simpleCommand(() => storeSettings(change));

export async function switchReminders(remindersEnabled: boolean): Promise<void> {
  if (await changeSettings({ remindersEnabled })) await askAndSyncReminders();
}

/** Goes on to Today even if the write fails: a full disk must not lock anyone out. */
export async function finishIntro(): Promise<void> {
  await changeSettings({ onboarded: true });
  useJournal.setState({ showsIntro: false });
}

export function previewWeekStart(weekStart: WeekStart): StreakChange[] {
  const state = useJournal.getState();
  return state.habits.flatMap((habit) =>
    streakChanges(
      habit.name,
      historyIn(state, habit),
      historyIn({ ...state, settings: { ...state.settings, weekStart } }, habit),
    ),
  );
}
