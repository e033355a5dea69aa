import type { DoubleAnswer, DoubleDay } from '../backup/facts';
import { groupBy, sum } from '../collections';
import { instantOf, UTC } from '../datetime';
import { LAST_ROUND } from '../records/schemas';
import type { Habit, HabitLog, SettledDay } from '../records/types';
import { compareText } from '../text';

/** A day ticked on both sides, with what counting it once would keep and drop. */
export interface Contest extends DoubleDay, Pick<SettledDay, 'round' | 'kept' | 'dropped'> {
  keepsDevice: boolean;
}

const totalOf = (logs: readonly HabitLog[]): number => sum(logs.map(({ count }) => count));
const idsOf = (logs: readonly HabitLog[]): string[] => logs.map(({ id }) => id).sort();

/**
 * Devices can answer differently before they hear of each other. All of them replay the answers in one
 * order, so they agree, and the logs that the last answer kept are never dropped: no day is emptied.
 */
export function droppedLogs(answers: readonly SettledDay[]): Set<string> {
  const inOrder = [...answers].sort((a, b) => a.round - b.round || compareText(a.id, b.id));
  const ids = new Set<string>();
  for (const { kept, dropped } of inOrder) {
    for (const id of dropped) ids.add(id);
    for (const id of kept) ids.delete(id);
  }
  return ids;
}

/** The higher count, then the earliest log, then the lowest id. No device's own zone has a say. */
function outweighs(side: readonly HabitLog[], other: readonly HabitLog[]): boolean {
  if (totalOf(side) !== totalOf(other)) return totalOf(side) > totalOf(other);
  const [first] = [...side, ...other].sort(
    (a, b) => instantOf(a.createdAt, UTC) - instantOf(b.createdAt, UTC) || compareText(a.id, b.id),
  );
  return side.some((log) => log === first);
}

interface OwnLogs {
  /** The logs that only one side holds, those about to go included. */
  onDevice: readonly HabitLog[];
  inFile: readonly HabitLog[];
  answersByDate: ReadonlyMap<string, readonly SettledDay[]>;
  isGone(id: string): boolean;
}

export function findContests(
  { id: habitId, name, period, target }: Habit,
  { onDevice, inFile, answersByDate, isGone }: OwnLogs,
): Contest[] {
  const deviceDays = groupBy(onDevice, ({ date }) => date);
  return [...groupBy(inFile, ({ date }) => date)].flatMap(([date, fileLogs]): Contest[] => {
    const deviceLogs = deviceDays.get(date);
    if (!deviceLogs) return [];
    const answers = answersByDate.get(date) ?? [];

    /** A log that was kept in place of one of the other side's is on both sides already. */
    const unmatched = (logs: HabitLog[], others: HabitLog[]): HabitLog[] => {
      const matched = answers
        .filter(({ dropped }) => others.some(({ id }) => isGone(id) && dropped.includes(id)))
        .flatMap(({ kept }) => kept);
      return logs.filter(({ id }) => !isGone(id) && !matched.includes(id));
    };
    const [mine, theirs] = [unmatched(deviceLogs, fileLogs), unmatched(fileLogs, deviceLogs)];
    if (mine.length === 0 || theirs.length === 0) return [];

    const keepsDevice = outweighs(mine, theirs);
    const [kept, dropped] = keepsDevice ? [mine, theirs] : [theirs, mine];
    return [
      {
        habitId,
        name,
        date,
        onDevice: totalOf(mine),
        inFile: totalOf(theirs),
        usual: period === 'daily' && target > 1 ? 'add' : 'once',
        round: Math.min(
          LAST_ROUND,
          1 + answers.reduce((last, { round }) => Math.max(last, round), 0),
        ),
        keepsDevice,
        kept: idsOf(kept),
        dropped: idsOf(dropped),
      },
    ];
  });
}

export const countedOnce = (contests: readonly Contest[], answer: DoubleAnswer): Contest[] =>
  contests.filter(({ usual }) => (answer === 'usual' ? usual : answer) === 'once');

/** The id spells out the answer, so two devices that answer alike make one record. */
export function settle({ habitId, date, round, kept, dropped }: Contest): SettledDay {
  return { id: `${round}:${kept.join()}:${dropped.join()}`, habitId, date, round, kept, dropped };
}
