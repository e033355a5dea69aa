import type { IsoDate } from '../calendar';
import { lastChange, type Zone } from '../datetime';
import type { AlignmentRating, Value } from '../records/types';
import { compareText } from '../text';

const WIDE_GAP = 4;

/** Oldest first. Where a merge left two on one day, the later edit comes last. */
export function inRatingOrder(ratings: readonly AlignmentRating[], zone: Zone): AlignmentRating[] {
  return [...ratings].sort(
    (a, b) => compareText(a.date, b.date) || lastChange(a, zone) - lastChange(b, zone) || 0,
  );
}

/** Of ratings in order, those that count: the last of each day, once that day has come. */
export function ratingsThatCount(
  ordered: readonly AlignmentRating[],
  today: IsoDate,
): AlignmentRating[] {
  return ordered.filter(({ date }, place) => date <= today && date !== ordered[place + 1]?.date);
}

/** Importance minus the latest alignment, when it is wide enough to highlight. */
export function wideGap(value: Value, latest: AlignmentRating | undefined): number | undefined {
  const gap = latest ? value.importance - latest.score : 0;
  return gap >= WIDE_GAP ? gap : undefined;
}
