import type { History, Viewpoint } from '../habits/history';
import type { Shade } from '../habits/shades';
import { scaleOf } from '../periods';
import { isFinished, tallyDays, type DayTally } from './tally';

interface RecentWeeks {
  /** One for each day through today. */
  shades: Shade[];
  daysWithDue: number;
  finished: number;
  rested: number;
}

function shadeOf({ done, of, resting }: DayTally): Shade {
  if (of === 0) return resting > 0 ? 'rest' : 'off';
  if (done === of) return 'full';
  if (done === 0) return 'none';
  return done * 2 < of ? 'little' : 'most';
}

export function recentWeeks(
  histories: readonly History[],
  { today, weekStart }: Viewpoint,
  weeks: number,
): RecentWeeks {
  const scale = scaleOf('weekly', weekStart);
  const first = scale.firstDayOf(scale.indexOf(today) - weeks + 1);
  const tallies = tallyDays(histories, { first, last: today });
  const start = Math.min(...histories.map(({ startDay }) => startDay));
  const shades = tallies.map((tally) => (tally.day < start ? 'outside' : shadeOf(tally)));
  return {
    shades,
    daysWithDue: tallies.filter(({ of }) => of > 0).length,
    finished: tallies.filter(isFinished).length,
    rested: shades.filter((shade) => shade === 'rest').length,
  };
}
