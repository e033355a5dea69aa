import type { Day, DayRange } from '../calendar';
import { sum } from '../collections';
import type { History } from '../habits/history';
import { shadeOn } from '../habits/shades';

const MOOD_LINK_DAYS = 365;
export const LEAST_DAYS_PER_SIDE = 7;
const LEAST_DIFFERENCE = 0.3;
const LEAST_STANDARD_ERRORS = 3;
/** A float holds 3.3 − 3 as 0.2999…. */
const FLOAT_SLACK = 1e-9;

export const moodLinkRange = (today: Day): DayRange => ({
  first: today - MOOD_LINK_DAYS,
  last: today - 1,
});

/** A day with no entry is `null`. */
export type DailyMoods = readonly { day: Day; average: number | null }[];

interface Side {
  days: number;
  average: number;
}

export interface MoodComparison {
  kind: 'clear' | 'unclear';
  with: Side;
  without: Side;
}

export type MoodLink = MoodComparison | { kind: 'tooFew'; daysWith: number; daysWithout: number };

const mean = (moods: readonly number[]): number => sum(moods) / moods.length;

function varianceOfMean(moods: readonly number[]): number {
  const average = mean(moods);
  return sum(moods.map((mood) => (mood - average) ** 2)) / (moods.length - 1) / moods.length;
}

/** Mood on the days that a habit was done, against the days that it was not. */
export function moodLinkOf(history: History, moods: DailyMoods): MoodLink {
  const done: number[] = [];
  const undone: number[] = [];
  for (const { day, average } of moods) {
    if (average === null || day < history.startDay || history.isOff(day)) continue;
    (shadeOn(history, day) === 'full' ? done : undone).push(average);
  }
  if (Math.min(done.length, undone.length) < LEAST_DAYS_PER_SIDE)
    return { kind: 'tooFew', daysWith: done.length, daysWithout: undone.length };

  // Welch's standard error, which does not assume that both sides vary alike.
  const standardError = Math.sqrt(varianceOfMean(done) + varianceOfMean(undone));
  const least = Math.max(LEAST_DIFFERENCE, LEAST_STANDARD_ERRORS * standardError);
  return {
    kind: Math.abs(mean(done) - mean(undone)) + FLOAT_SLACK >= least ? 'clear' : 'unclear',
    with: { days: done.length, average: mean(done) },
    without: { days: undone.length, average: mean(undone) },
  };
}

const gapOf = (link: MoodComparison): number => Math.abs(link.with.average - link.without.average);

/** Of the habits with enough days to compare, the widest difference first. */
export function moodComparisons<Of extends History>(
  histories: readonly Of[],
  moods: DailyMoods,
): (MoodComparison & { history: Of })[] {
  return histories
    .flatMap((history) => {
      const link = moodLinkOf(history, moods);
      return link.kind === 'tooFew' ? [] : [{ ...link, history }];
    })
    .sort((a, b) => gapOf(b) - gapOf(a));
}
