import { useState, type ReactElement } from 'react';

import { BarChart, barsThatFit } from '@/components/charts/BarChart';
import { ChartCard, useChartWidth } from '@/components/charts/ChartCard';
import { usePaging } from '@/components/charts/usePaging';
import { Text } from '@/components/common/Text';
import { Segments } from '@/components/forms/Segments';
import { useTextRoom } from '@/components/layout/pane';
import { partsOfDay, type Day } from '@/domain/calendar';
import { periodBars, type PeriodBar } from '@/domain/habits/series';
import { PERIODS, scaleOf, type Period } from '@/domain/periods';
import { t } from '@/i18n';
import { dayAndMonth, daySpan, fullDay, monthAndYear, monthName } from '@/i18n/dates';

import type { CardProps } from './cardProps';

const LONG_TITLE_FROM_ROOM = 480;

function axisLabel({ first, last }: PeriodBar, grouping: Period, today: Day): string {
  if (last >= today) return t('charts.now');
  if (grouping !== 'monthly') return dayAndMonth(first, first, 'short');
  return partsOfDay(first).month < 2 ? monthAndYear(first, 'short') : monthName(first, 'short');
}

function reading(bar: PeriodBar, grouping: Period, today: Day): string {
  const span = {
    daily: fullDay(bar.first, today, 'short'),
    weekly: daySpan(bar, today),
    monthly: monthAndYear(bar.first, 'long'),
  }[grouping];
  if (bar.target === undefined) return t('charts.barBeforeStart', { span });
  return t('charts.barReading', {
    span,
    value: bar.value,
    target: bar.target,
    state: t(`charts.barState.${bar.state}`),
  });
}

export function CompletionsCard({ history, color }: CardProps): ReactElement {
  const [grouping, setGrouping] = useState(history.period);
  const { today, startDay, weekStart } = history;
  const width = useChartWidth();
  const scale = scaleOf(grouping, weekStart);
  const paging = usePaging(scale.indexOf(startDay), scale.indexOf(today), barsThatFit(width));
  const bars = periodBars(history, grouping, paging.first, paging.last);

  // Held as a day, so that it survives a resize and a change of grouping.
  const [tappedDay, setTappedDay] = useState<Day>();
  const tapped = bars.find(
    ({ first, last }) => tappedDay !== undefined && first <= tappedDay && tappedDay <= last,
  );
  const shown = tapped ?? (bars.at(-1) as PeriodBar);

  const title = t(
    useTextRoom() >= LONG_TITLE_FROM_ROOM
      ? `charts.completionsPer.${grouping}`
      : `charts.per.${grouping}`,
  );
  const summary = t('charts.barsSummary', {
    title: t(`charts.completionsPer.${grouping}`),
    span: daySpan(
      {
        first: scale.firstDayOf(paging.first),
        last: Math.min(today, scale.firstDayOf(paging.last + 1) - 1),
      },
      today,
    ),
    met: bars.filter(({ state }) => state === 'met').length,
    of: bars.filter(({ target }) => target !== undefined).length,
  });

  return (
    <ChartCard
      title={title}
      caption={
        shown.target === undefined ? undefined : t('charts.target', { target: shown.target })
      }
      paging={paging}
    >
      <BarChart
        bars={bars.map((bar, place) => ({
          ...bar,
          label: (bars.length - place) % 2 === 1 ? axisLabel(bar, grouping, today) : undefined,
        }))}
        width={width}
        height={150}
        color={color}
        summary={summary}
        hint={t('charts.barsHint')}
        selected={tapped && bars.indexOf(tapped)}
        onSelect={(place) => setTappedDay(bars[place]?.first)}
      />
      <Text variant="caption" tone="secondary" aria-live="polite">
        {reading(shown, grouping, today)}
      </Text>
      {history.period === 'daily' && (
        <Segments
          label={t('charts.groupBy')}
          options={PERIODS}
          labelOf={(period) => t(`charts.grouping.${period}`)}
          value={grouping}
          onChange={(period) => {
            setGrouping(period);
            paging.moveBy(Infinity);
          }}
        />
      )}
    </ChartCard>
  );
}
