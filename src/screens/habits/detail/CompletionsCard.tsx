import { useState, type ReactElement } from 'react';

import { BarChart, barsThatFit } from '@/components/charts/BarChart';
import { ChartCard, useChartWidth } from '@/components/charts/ChartCard';
import { ShareBars } from '@/components/charts/ShareBars';
import { usePaging } from '@/components/charts/usePaging';
import { LiveText } from '@/components/common/LiveText';
import { Segments } from '@/components/forms/Segments';
import { useTextRoom } from '@/components/layout/pane';
import { sequence, type Day } from '@/domain/calendar';
import { groupedBar, periodBar } from '@/domain/habits/series';
import { PERIODS, rangeOf, scaleOf, type Period } from '@/domain/periods';
import { t } from '@/i18n';
import { daySpan } from '@/i18n/dates';

import { axisLabel, barName, groupedReading, periodReading, periodsReading } from './barWording';
import type { CardProps } from './cardProps';

const LONG_TITLE_FROM_ROOM = 580;

export function CompletionsCard({ history, color }: CardProps): ReactElement {
  const { period, today, startDay, weekStart } = history;
  // Bars of 0 or 1 for each day would only repeat the calendar.
  const [grouping, setGrouping] = useState<Period>(
    period === 'daily' && history.targetOf(today) === 1 ? 'weekly' : period,
  );
  const isGrouped = grouping !== period;
  const width = useChartWidth();
  const scale = scaleOf(grouping, weekStart);
  const paging = usePaging(startDay, today, barsThatFit(width), scale);
  const indexes = sequence(paging.first, paging.last);

  // Held as a day, so that it survives a resize and a change of grouping.
  const [tappedDay, setTappedDay] = useState<Day>();
  const tapped = indexes.find(
    (index) => tappedDay !== undefined && scale.indexOf(tappedDay) === index,
  );
  const read = tapped ?? paging.last;

  const longTitle = t(`charts.completionsPer.${grouping}`);
  const inView = {
    first: scale.firstDayOf(paging.first),
    last: Math.min(today, rangeOf(scale, paging.last).last),
  };
  const summaryOf = (reading: string): string =>
    t('charts.barsSummary', { title: longTitle, span: daySpan(inView, today), reading });
  const labelOf = (index: number): string | undefined =>
    (paging.last - index) % 2 === 0 ? axisLabel(rangeOf(scale, index), grouping, today) : undefined;
  const plot = {
    width,
    height: 150,
    color,
    hint: t('charts.barsHint'),
    selected: tapped === undefined ? undefined : tapped - paging.first,
    onSelect: (place: number) => setTappedDay(scale.firstDayOf(paging.first + place)),
  };

  function shareChart(): ReactElement {
    const bars = indexes.map((index) => {
      const { done, hasRest } = groupedBar(history, rangeOf(scale, index));
      return { percent: done?.percent, hasRest, label: labelOf(index) };
    });
    const summary = summaryOf(groupedReading(groupedBar(history, inView)));
    return <ShareBars {...plot} bars={bars} summary={summary} />;
  }

  function countChart(): ReactElement {
    const bars = indexes.map((index) => ({ ...periodBar(history, index), label: labelOf(index) }));
    return <BarChart {...plot} bars={bars} summary={summaryOf(periodsReading(bars))} />;
  }

  const groupingSwitch = period === 'daily' && (
    <Segments
      label={t('charts.groupBy')}
      options={PERIODS}
      labelOf={(option) => t(`charts.grouping.${option}`)}
      value={grouping}
      onChange={setGrouping}
    />
  );
  return (
    <ChartCard
      title={useTextRoom() >= LONG_TITLE_FROM_ROOM ? longTitle : t(`charts.per.${grouping}`)}
      caption={groupingSwitch ? undefined : t('charts.target', { target: history.targetOf(read) })}
      control={groupingSwitch}
      paging={paging}
    >
      {isGrouped ? shareChart() : countChart()}
      <LiveText variant="caption" tone="secondary">
        {t('common.named', {
          label: barName(rangeOf(scale, read), grouping, today),
          value: isGrouped
            ? groupedReading(groupedBar(history, rangeOf(scale, read)))
            : periodReading(periodBar(history, read)),
        })}
      </LiveText>
    </ChartCard>
  );
}
