import type { LatestRating } from '@/application/queries/values';
import type { Value } from '@/domain/records/types';
import { wideGap } from '@/domain/values/alignment';
import { t } from '@/i18n';

/** "Importance 9", then "Alignment 4" or "Not rated yet" once that is known. */
export function scoreTexts({ importance }: Value, latest: LatestRating): string[] {
  const first = t('values.importanceOf', { score: importance });
  if (latest === undefined) return [first];
  return [first, latest ? t('values.alignmentOf', { score: latest.score }) : t('values.unrated')];
}

/** "Gap of 5", when the gap is wide enough to highlight. */
export function gapText(value: Value, latest: LatestRating): string | undefined {
  const gap = wideGap(value, latest ?? undefined);
  return gap === undefined ? undefined : t('values.gap', { gap });
}
