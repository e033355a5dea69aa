import type { ReactElement } from 'react';

import { ChartCard, useChartWidth } from '@/components/charts/ChartCard';
import { ShareBars } from '@/components/charts/ShareBars';
import { Text } from '@/components/common/Text';
import { partsOfDay, type DayRange } from '@/domain/calendar';
import type { History } from '@/domain/habits/history';
import { monthsOf } from '@/domain/periods';
import { targetsMet } from '@/domain/review/figures';
import { t } from '@/i18n';
import { monthName } from '@/i18n/dates';
import { spoken } from '@/i18n/phrases';
import { usePalette } from '@/theme/theme';

import { monthLabel, percentText } from '../chartWording';

interface Props {
  histories: readonly History[];
  year: DayRange;
  before: DayRange;
}

export function ByMonthCard({ histories, year, before }: Props): ReactElement {
  const width = useChartWidth();
  const yearBefore = partsOfDay(before.first).year;
  const marks = monthsOf(before).map((month) => targetsMet(histories, month)?.percent);
  const bars = monthsOf(year).map((month, place) => ({
    percent: targetsMet(histories, month)?.percent,
    mark: marks[place],
    label: monthLabel(month.first, width),
    name: monthName(month.first, 'long'),
  }));
  const readings = bars.map(({ name, percent, mark }) => {
    const value = spoken(
      percent !== undefined && percentText(percent),
      mark !== undefined && t('overview.markOf', { percent: mark, year: yearBefore }),
    );
    return value && t('common.named', { label: name, value });
  });
  const hasMarks = marks.some((mark) => mark !== undefined);
  return (
    <ChartCard title={t('overview.byMonth')} isPaired>
      <ShareBars
        bars={bars}
        width={width}
        height={96}
        color={usePalette().accent}
        summary={spoken(t('overview.byMonthSpoken'), ...readings)}
      />
      <Text variant="caption" tone="secondary">
        {t(hasMarks ? 'overview.marksAre' : 'overview.barsAre', { year: yearBefore })}
      </Text>
    </ChartCard>
  );
}
