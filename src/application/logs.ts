import { toDay, toIsoDate, type Day } from '@/domain/calendar';
import type { IsoDateTime } from '@/domain/datetime';
import { countOn, withChange } from '@/domain/habits/dayCounts';
import type { History } from '@/domain/habits/history';
import {
  amountToFill,
  logRefusal,
  mayMoveToDayBefore,
  roomOn,
  type LogRefusal,
} from '@/domain/habits/logging';
import type { HabitLog } from '@/domain/records/types';
import { t } from '@/i18n';
import { services } from '@/services';

import { command, simpleCommand } from './command';
import { announceLogs, type NewLog } from './logAnnouncement';
import { refresh } from './queryClient';
import { countsOf, findHabit, historyIn } from './selectors';
import { useJournal } from './store';
import { catchUp } from './time';
import { dismissToastsAbout, type ToastAction } from './toasts';

type Refusal = 'habitGone' | 'archived' | 'alreadyLogged' | LogRefusal;
export type LogResult = 'logged' | Refusal;

interface Request {
  day: Day;
  createdAt: IsoDateTime;
  /** Zero means that the day needs nothing more. */
  amountFor(history: History, day: Day): number;
}

/** Stores and counts both lists in one step. */
async function swapLogs(removed: HabitLog[], added: HabitLog[]): Promise<void> {
  await services.repository.save(
    { habitLogs: added },
    removed.length > 0 ? { habitLogs: { id: removed.map(({ id }) => id) } } : {},
  );
  useJournal.setState((state) => {
    const counts = new Map(state.counts);
    const change = ({ habitId, date }: HabitLog, by: number): unknown =>
      counts.set(habitId, withChange(countsOf({ counts }, habitId), toDay(date), by));
    for (const log of removed) change(log, -log.count);
    for (const log of added) change(log, log.count);
    return { counts };
  });
  void refresh('logs');
}

/** A toast or a second tap may name logs that have gone since. */
function storedLogs(ids: string[]): Promise<HabitLog[]> {
  return services.repository.list('habitLogs', { where: { id: ids } });
}

/** Every way of logging passes here, so none gets round the cap or logs an archived habit. */
function planLog(habitId: string, { day, createdAt, amountFor }: Request): NewLog | Refusal {
  const state = useJournal.getState();
  const habit = findHabit(state, habitId);
  if (!habit) return 'habitGone';
  if (habit.archived) return 'archived';
  const before = historyIn(state, habit);
  const amount = amountFor(before, day);
  if (amount === 0) return 'alreadyLogged';
  const count = Math.min(amount, roomOn(before, day));
  const log = { id: services.newId(), habitId, date: toIsoDate(day), count, createdAt };
  return logRefusal(before, day) ?? { habit, before, log };
}

function offersAfter(added: NewLog[]): ToastAction[] {
  const undo = { label: t('common.undo'), run: () => undoLogs(added.map(({ log }) => log.id)) };
  const [only, another] = added;
  if (!only || another || !mayMoveToDayBefore(only.before, only.log)) return [undo];
  return [{ label: t('log.moveToYesterday'), run: () => moveLogToDayBefore(only.log.id) }, undo];
}

async function writeLogs(
  habitIds: readonly string[],
  request: Request,
  replacing: HabitLog[] = [],
): Promise<LogResult> {
  const plans = habitIds.map((habitId) => planLog(habitId, request));
  const added = plans.filter((plan) => typeof plan !== 'string');
  if (added.length === 0) return plans.find((plan) => typeof plan === 'string') ?? 'alreadyLogged';
  await swapLogs(
    replacing,
    added.map(({ log }) => log),
  );
  announceLogs(added, request.day, offersAfter(added));
  return 'logged';
}

function logNow(
  habitIds: readonly string[],
  day: Day | undefined,
  amountFor: Request['amountFor'],
): Promise<LogResult | undefined> {
  const createdAt = catchUp();
  return command(() => writeLogs(habitIds, { day: day ?? toDay(createdAt), createdAt, amountFor }));
}

/** Adds one log, for today unless a day is given. */
export function addLog(habitId: string, day?: Day, amount = 1): Promise<LogResult | undefined> {
  return logNow([habitId], day, () => amount);
}

/** Adds the day's first log, and only that one. */
export function checkIn(habitId: string, day?: Day): Promise<LogResult | undefined> {
  return logNow([habitId], day, ({ counts }, on) => (countOn(counts, on) > 0 ? 0 : 1));
}

/** Makes the day done for each habit, as one change with one Undo. */
export function fillHabits(habitIds: readonly string[], day?: Day): Promise<LogResult | undefined> {
  return logNow(habitIds, day, amountToFill);
}

function undoLogs(ids: string[]): Promise<boolean> {
  return simpleCommand(async () => {
    const logs = await storedLogs(ids);
    if (logs.length > 0) await swapLogs(logs, []);
    for (const id of ids) dismissToastsAbout(id);
  });
}

export const undoLog = (id: string): Promise<boolean> => undoLogs([id]);

/** The moved log gets a new id, so that merging an older export cannot move it back. */
function moveLogToDayBefore(id: string): Promise<LogResult | undefined> {
  return command(async () => {
    const [log] = await storedLogs([id]);
    if (!log) return undefined;
    const { habitId, date, createdAt, count } = log;
    return writeLogs([habitId], { day: toDay(date) - 1, createdAt, amountFor: () => count }, [log]);
  });
}
