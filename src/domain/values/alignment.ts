import { groupBy } from '../collections';
import { lastChange, type Zone } from '../datetime';
import type { AlignmentRating, Value } from '../records/types';
import { compareText } from '../text';

const WIDE_GAP = 4;

/** One rating a day, oldest first. Where a merge left two, the later edit counts. */
export function alignmentHistory(
  ratings: readonly AlignmentRating[],
  zone: Zone,
): AlignmentRating[] {
  return [...groupBy(ratings, ({ date }) => date).values()]
    .map((sameDay) =>
      sameDay.reduce((kept, other) =>
        lastChange(other, zone) >= lastChange(kept, zone) ? other : kept,
      ),
    )
    .sort((a, b) => compareText(a.date, b.date));
}

/** Importance minus the latest alignment, when it is wide enough to highlight. */
export function wideGap(value: Value, latest: AlignmentRating | undefined): number | undefined {
  const gap = latest ? value.importance - latest.score : 0;
  return gap >= WIDE_GAP ? gap : undefined;
}
