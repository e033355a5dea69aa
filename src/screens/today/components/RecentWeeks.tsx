import { memo, useDeferredValue, type ReactElement } from 'react';

import { activeHistories } from '@/application/activeHistories';
import { useJournal } from '@/application/store';
import { DayCells } from '@/components/charts/DayCells';
import { weekColumns } from '@/components/charts/heatmapGrid';
import { Plot } from '@/components/charts/Plot';
import { Card } from '@/components/common/Card';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Text } from '@/components/common/Text';
import type { History, Viewpoint } from '@/domain/habits/history';
import { rangeOf } from '@/domain/periods';
import { targetsMet } from '@/domain/review/figures';
import { spanScale } from '@/domain/review/spans';
import { recentWeeks } from '@/domain/today/recentWeeks';
import { t } from '@/i18n';
import { spoken } from '@/i18n/phrases';
import { showReview } from '@/navigation/actions';
import { shareAgainst, whenText } from '@/screens/habits/overview/spanWording';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

import { CardLink } from './CardLink';

const GAP = 4;
const LEAST_PITCH = 21;

function monthText(histories: readonly History[], { today, weekStart }: Viewpoint): string {
  const months = spanScale('month', weekStart);
  const lastMonth = rangeOf(months, months.indexOf(today) - 1);
  const now = targetsMet(histories, rangeOf(months, months.indexOf(today)));
  const before = targetsMet(histories, lastMonth);
  const when = whenText('month', lastMonth, today);
  if (!now)
    return before
      ? t('today.recent.earlier', { percent: before.percent, when })
      : t('today.recent.empty');
  return spoken(
    t('today.recent.thisMonth', { percent: now.percent }),
    before && shareAgainst(now.percent, before.percent, when),
  );
}

interface Props {
  histories: readonly History[];
  width: number;
}

const WeeksCard = memo(function WeeksCard({ histories, width }: Props): ReactElement | null {
  const { accent } = usePalette();
  const [viewpoint] = histories;
  if (!viewpoint) return null;
  const weeks = Math.floor((width + GAP) / LEAST_PITCH);
  const pitch = (width + GAP) / weeks;
  const { shades, finished, daysWithDue: days, rested } = recentWeeks(histories, viewpoint, weeks);
  const summary = spoken(
    t('today.recent.summary', { weeks, finished, days }),
    rested > 0 && t('today.recent.rested', { count: rested }),
  );
  return (
    <Card>
      <CardLink caption={t('today.recent.review')} onPress={() => showReview('month')}>
        <SectionLabel>{t('today.recent.title', { weeks })}</SectionLabel>
      </CardLink>
      <Plot width={width} height={7 * pitch - GAP} summary={summary}>
        <DayCells shades={shades} cellAt={weekColumns({ pitch, gap: GAP })} color={accent} />
      </Plot>
      <Text variant="caption" tone="secondary">
        {monthText(histories, viewpoint)}
      </Text>
    </Card>
  );
});

/** Every habit's days in one calendar. It follows a tap, and never holds one up. */
export function RecentWeeks({ width }: { width: number }): ReactElement {
  const histories = useDeferredValue(useJournal(activeHistories));
  return <WeeksCard histories={histories} width={width - 2 * (space.md + 1)} />;
}
