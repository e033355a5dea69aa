import { toDay, toIsoDate, type Day } from '@/domain/calendar';
import type { IsoDateTime } from '@/domain/datetime';
import { countOn, withChange } from '@/domain/habits/dayCounts';
import type { History } from '@/domain/habits/history';
import {
  celebrationFor,
  isSmallHours,
  logRefusal,
  nextMilestone,
  type LogRefusal,
} from '@/domain/habits/logging';
import type { Habit, HabitLog } from '@/domain/records/types';
import { t } from '@/i18n';
import { relativeDay } from '@/i18n/dates';
import { services } from '@/services';

import { command, simpleCommand } from './command';
import { refresh } from './queryClient';
import { countsOf, findHabit, historyIn } from './selectors';
import { useJournal } from './store';
import { catchUp } from './time';
import { dismissAllToasts, showToast, type ToastAction } from './toasts';

export type LogResult = 'logged' | 'alreadyLogged' | 'habitGone' | LogRefusal;

const historyNow = (habit: Habit): History => historyIn(useJournal.getState(), habit);

/** Stores and counts both changes in one step. Either may be absent. */
async function swapLogs(
  habitId: string,
  removed: HabitLog | undefined,
  added: HabitLog | undefined,
): Promise<void> {
  await services.repository.save(
    { habitLogs: added && [added] },
    { habitLogs: removed && { id: removed.id } },
  );
  useJournal.setState((state) => {
    let counts = countsOf(state, habitId);
    if (removed) counts = withChange(counts, toDay(removed.date), -removed.count);
    if (added) counts = withChange(counts, toDay(added.date), added.count);
    return { counts: new Map(state.counts).set(habitId, counts) };
  });
  void refresh('logs');
}

/** A toast or a second tap may name a log that has gone since. */
async function storedLog(id: string): Promise<HabitLog | undefined> {
  return (await services.repository.list('habitLogs', { where: { id } }))[0];
}

function announce(habit: Habit, log: HabitLog, before: History): void {
  const after = historyNow(habit);
  const day = toDay(log.date);
  const actions: ToastAction[] = [{ label: t('common.undo'), run: () => undoLog(log.id) }];
  if (day === toDay(log.createdAt) && isSmallHours(log.createdAt) && !logRefusal(after, day - 1)) {
    actions.unshift({ label: t('log.moveToYesterday'), run: () => moveLogToDayBefore(log.id) });
  }

  const celebration = celebrationFor(before, after);
  const { name, period } = habit;
  if (celebration) {
    const next = nextMilestone(celebration.streak);
    const detail = next ? t('celebration.nextStop', { name, next }) : name;
    services.haptics.success();
    showToast({
      message: t(`celebration.${period}`, { streak: celebration.streak }),
      actions,
      celebration: { milestone: celebration.milestone, detail },
    });
  } else {
    services.haptics.tick();
    showToast({
      message:
        day === after.today
          ? t('log.logged', { name })
          : t('log.loggedOn', { name, day: relativeDay(day, after.today) }),
      actions,
    });
  }
}

async function storeLog(
  habitId: string,
  day: Day,
  createdAt: IsoDateTime,
  replacing?: HabitLog,
): Promise<LogResult> {
  const habit = findHabit(useJournal.getState(), habitId);
  if (!habit) return 'habitGone';
  const before = historyNow(habit);
  const refusal = logRefusal(before, day);
  if (refusal) return refusal;

  const log = { id: services.newId(), habitId, date: toIsoDate(day), count: 1, createdAt };
  await swapLogs(habitId, replacing, log);
  announce(habit, log, before);
  return 'logged';
}

/** Adds one log, for today unless a day is given. */
export function addLog(habitId: string, day?: Day): Promise<LogResult | undefined> {
  const tappedAt = catchUp();
  return command(() => storeLog(habitId, day ?? toDay(tappedAt), tappedAt));
}

/** Adds the day's first log, and only that one. */
export function checkIn(habitId: string, day?: Day): Promise<LogResult | undefined> {
  const tappedAt = catchUp();
  const loggedDay = day ?? toDay(tappedAt);
  return command(async () =>
    countOn(countsOf(useJournal.getState(), habitId), loggedDay) > 0
      ? 'alreadyLogged'
      : storeLog(habitId, loggedDay, tappedAt),
  );
}

export function undoLog(id: string): Promise<boolean> {
  return simpleCommand(async () => {
    const log = await storedLog(id);
    if (log) await swapLogs(log.habitId, log, undefined);
    dismissAllToasts();
  });
}

/** The moved log gets a new id, so that merging an older export cannot move it back. */
function moveLogToDayBefore(id: string): Promise<LogResult | undefined> {
  return command(async () => {
    const log = await storedLog(id);
    return log && storeLog(log.habitId, toDay(log.date) - 1, log.createdAt, log);
  });
}
