import { countOn } from '../habits/dayCounts';
import type { History } from '../habits/history';
import { currentStreak } from '../habits/streaks';

const SHORTEST_STREAK_TO_SAVE = 3;

/** The length of a streak that yesterday ended, if logging that day or resting on it would bring it back. */
export function streakEndedYesterday(history: History): number | undefined {
  const [yesterday, ended] = [history.today - 1, history.currentPeriod - 1];
  if (history.rangeOf(ended).last !== yesterday || history.verdictOf(ended) !== 'missed')
    return undefined;
  const lackedOnlyYesterday =
    history.targetOf(ended) - history.progressOf(ended) === 1 &&
    countOn(history.counts, yesterday) === 0;
  if (history.period !== 'daily' && !lackedOnlyYesterday) return undefined;
  const streak = currentStreak({ ...history, currentPeriod: ended - 1 });
  return streak >= SHORTEST_STREAK_TO_SAVE ? streak : undefined;
}
