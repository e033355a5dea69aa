import { toIsoDate, type Day } from '@/domain/calendar';
import { daysOfRest, type RestSpan } from '@/domain/habits/restDays';
import { puttingIn, resumingOn, takingOut, type RestEdit } from '@/domain/habits/restEdits';
import type { Habit, HabitRest } from '@/domain/records/types';
import { t } from '@/i18n';
import { namesOrCount, restDates } from '@/i18n/habitPhrases';
import { services } from '@/services';

import { simpleCommand } from './command';
import { findHabit, restsOf } from './selectors';
import { useJournal } from './store';
import { catchUp, edited } from './time';
import { dismissToastsAbout, showToast } from './toasts';

/** Stores the edit, and gives the one that undoes it. */
async function writeEdit({ removed, added: spans }: RestEdit): Promise<RestEdit> {
  const added = spans
    .filter(({ habitId }) => findHabit(useJournal.getState(), habitId))
    .map(({ habitId, from, until }) =>
      edited<HabitRest>({ id: services.newId(), habitId, from, until }),
    );
  const gone = removed.map(({ id }) => id);
  const habitIds = new Set([...removed, ...added].map(({ habitId }) => habitId));
  await services.repository.save({ habitRests: added }, { habitRests: { id: gone } });
  useJournal.setState((state) => {
    const rests = new Map(state.rests);
    for (const habitId of habitIds) {
      rests.set(habitId, [
        ...restsOf(state, habitId).filter(({ id }) => !gone.includes(id)),
        ...added.filter((rest) => rest.habitId === habitId),
      ]);
    }
    return { rests };
  });
  // An Undo still on offer may name a rest that this has replaced.
  for (const habitId of habitIds) dismissToastsAbout(habitId);
  return { removed: added, added: removed };
}

/** Edits each habit's rests, as one change with one Undo. */
function editWithUndo(
  habitIds: readonly string[],
  editFor: (rests: readonly HabitRest[], habit: Habit) => RestEdit,
  messageFor: (name: string) => string,
): Promise<boolean> {
  return simpleCommand(async () => {
    const state = useJournal.getState();
    const habits = state.habits.filter(({ id }) => habitIds.includes(id));
    const edits = habits.map((habit) => editFor(restsOf(state, habit.id), habit));
    const undoing = await writeEdit({
      removed: edits.flatMap(({ removed }) => removed),
      added: edits.flatMap(({ added }) => added),
    });
    let isUndone = false;
    const undo = async (): Promise<void> => {
      if (!isUndone) await writeEdit(undoing);
      isUndone = true;
    };
    showToast({
      about: habits.map(({ id }) => id),
      message: messageFor(namesOrCount(habits)),
      actions: [{ label: t('common.undo'), run: () => simpleCommand(undo) }],
    });
  });
}

const restingText = (name: string, span: RestSpan): string =>
  t('rests.taken', { name, dates: restDates(daysOfRest(span), useJournal.getState().today) });

const withId = (rests: readonly HabitRest[], id: string): HabitRest[] =>
  rests.filter((rest) => rest.id === id);

/** Without `until`, they rest until resumed. */
export function restHabits(habitIds: readonly string[], from: Day, until?: Day): Promise<boolean> {
  const span = { from: toIsoDate(from), until: until === undefined ? until : toIsoDate(until) };
  return editWithUndo(
    habitIds,
    (rests, { id: habitId }) => ({
      // The same break, taken twice, is listed once.
      removed: rests.filter((rest) => rest.from === span.from && rest.until === span.until),
      added: [{ habitId, ...span }],
    }),
    (name) => restingText(name, span),
  );
}

export function changeRest({ id, habitId }: HabitRest, span: RestSpan): Promise<boolean> {
  return editWithUndo(
    [habitId],
    (rests) => ({ removed: withId(rests, id), added: [{ ...span, habitId }] }),
    (name) => restingText(name, span),
  );
}

export function removeRest({ id, habitId }: HabitRest): Promise<boolean> {
  return editWithUndo(
    [habitId],
    (rests) => ({ removed: withId(rests, id), added: [] }),
    (name) => t('rests.removed', { name }),
  );
}

/** Ends the rests that hold today. The days already rested stay excused. */
export function resumeHabits(habitIds: readonly string[]): Promise<boolean> {
  catchUp();
  return editWithUndo(
    habitIds,
    (rests) => resumingOn(rests, useJournal.getState().today),
    (name) => t('rests.resumed', { name }),
  );
}

/** The switch in the day's log, which is its own Undo. */
export function setRestDay(habitId: string, day: Day, isRestDay: boolean): Promise<boolean> {
  return simpleCommand(async () => {
    const rests = restsOf(useJournal.getState(), habitId);
    await writeEdit(isRestDay ? puttingIn(rests, habitId, day) : takingOut(rests, day));
  });
}
