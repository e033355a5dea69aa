import { toDay } from '@/domain/calendar';
import { upsertById } from '@/domain/collections';
import { figureChanges } from '@/domain/habits/editing';
import { habitFromForm, type HabitForm } from '@/domain/habits/form';
import { inUserOrder, pinnedFor, repositioned } from '@/domain/habits/order';
import type { StreakChange } from '@/domain/habits/streaks';
import type { Checked } from '@/domain/records/problems';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { services } from '@/services';

import { lookUp, simpleCommand } from './command';
import { offerUndo } from './deletion';
import { askToRemind } from './reminders';
import { restHabits } from './rests';
import { findHabit, findValue, historyIn } from './selectors';
import { useJournal } from './store';
import { catchUp, edited, now } from './time';
import { dismissToastsAbout, showToast } from './toasts';

async function writeHabits(edits: Habit[]): Promise<void> {
  const changed = edits.map((habit) => edited(habit));
  await services.repository.save({ habits: changed });
  useJournal.setState(({ habits }) => ({ habits: inUserOrder(upsertById(habits, changed)) }));
}

/** The habit that saving this form would store. */
export function checkHabit(form: HabitForm, id: string): Checked<Habit> {
  const state = useJournal.getState();
  // The linked value may have been deleted while the form was open.
  const valueId = findValue(state, form.valueId)?.id;
  const habit = findHabit(state, id);
  const stored = habit && { habit, history: historyIn(state, habit) };
  return habitFromForm({ ...form, valueId }, { id, now: now(), stored });
}

export function previewHabitEdit(after: Habit): StreakChange[] {
  const state = useJournal.getState();
  const before = findHabit(state, after.id);
  return before ? figureChanges(after.name, historyIn(state, before), historyIn(state, after)) : [];
}

export async function saveHabit(
  form: HabitForm,
  id: string,
): Promise<'saved' | 'savedWithoutReminder' | undefined> {
  const storedTime = findHabit(useJournal.getState(), id)?.reminderTime;
  const isNewTime = form.reminderTime !== undefined && form.reminderTime !== storedTime;
  const isRefused = isNewTime && !(await askToRemind());

  catchUp();
  const isStored = await simpleCommand(async () => {
    const { valid: habit } = checkHabit(
      isRefused ? { ...form, reminderTime: storedTime } : form,
      id,
    );
    if (!habit) throw new Error('saveHabit needs a form that passed checkHabit');
    await writeHabits([habit]);
  });
  if (!isStored) return undefined;
  return isRefused ? 'savedWithoutReminder' : 'saved';
}

function setArchived(id: string, archived: boolean): Promise<boolean> {
  return simpleCommand(async () => {
    const habit = findHabit(useJournal.getState(), id);
    if (habit) await writeHabits([{ ...habit, archived }]);
    dismissToastsAbout(id);
  });
}

export const restoreHabit = (id: string): Promise<boolean> => setArchived(id, false);

async function restInstead(id: string): Promise<boolean> {
  return (await restoreHabit(id)) && restHabits([id], toDay(catchUp()));
}

export async function archiveHabit({ id, name }: Habit): Promise<boolean> {
  if (!(await setArchived(id, true))) return false;
  showToast({
    message: t('habits.archivedToast', { name }),
    about: id,
    actions: [
      { label: t('habits.restInstead'), run: () => restInstead(id) },
      { label: t('common.undo'), run: () => restoreHabit(id) },
    ],
  });
  return true;
}

export function moveHabit(id: string, step: -1 | 1): Promise<boolean> {
  return simpleCommand(() => writeHabits(repositioned(useJournal.getState().habits, id, step)));
}

export function countLogs(habitId: string): Promise<number | undefined> {
  return lookUp(() => services.repository.count('habitLogs', { habitId }));
}

export function deleteHabit(id: string): Promise<boolean> {
  return simpleCommand(async () => {
    const state = useJournal.getState();
    const habit = findHabit(state, id);
    if (!habit) return;
    await writeHabits(pinnedFor(state.habits, habit));
    const removed = await services.repository.remove('habits', id);
    await offerUndo(removed, t('habits.deleted', { name: habit.name }));
  });
}
