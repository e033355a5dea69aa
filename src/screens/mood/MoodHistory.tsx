import { useState, type ReactElement } from 'react';

import { useMoodWindow, type MoodWindow } from '@/application/queries/mood';
import { useJournal } from '@/application/store';
import { ChartCard, useChartWidth } from '@/components/charts/ChartCard';
import { LineChart } from '@/components/charts/LineChart';
import { MeterRow } from '@/components/charts/MeterRow';
import { Card } from '@/components/common/Card';
import type { Paging } from '@/components/common/Pager';
import { Text } from '@/components/common/Text';
import { Segments } from '@/components/forms/Segments';
import { Page } from '@/components/layout/Page';
import { lastDays, type Day } from '@/domain/calendar';
import { withDecimals } from '@/domain/collections';
import { averageLevel, averagesByTimeOfDay, dailyAverages } from '@/domain/mood/insights';
import { ONE_TO_FIVE } from '@/domain/records/vocabulary';
import { t } from '@/i18n';
import { dayAndMonth, daySpan } from '@/i18n/dates';
import { spoken } from '@/i18n/phrases';
import { usePaneBack } from '@/screens/shared/usePaneBack';

import { TriggersCard } from './components/TriggersCard';

const WINDOWS = ['weekly', 'monthly'] as const;
const DAYS_IN = { weekly: 7, monthly: 30 };

function DailyAverages({
  shown: { range, entries },
  paging,
  today,
}: {
  shown: MoodWindow;
  paging: Paging;
  today: Day;
}): ReactElement {
  const points = dailyAverages(entries, range).map(({ day, average }) => ({ day, value: average }));
  const overall = averageLevel(entries);
  const verdict =
    overall === null
      ? t('mood.noEntries')
      : t('mood.overall', { average: withDecimals(overall, 2) });
  const readings = points.map(
    ({ day, value }) =>
      value !== null &&
      t('common.named', { label: dayAndMonth(day, today), value: withDecimals(value, 1) }),
  );
  return (
    <ChartCard title={t('mood.daily')} caption={daySpan(range, today)} paging={paging}>
      <LineChart
        points={points}
        range={range}
        today={today}
        ticks={ONE_TO_FIVE}
        width={useChartWidth()}
        summary={spoken(t('mood.daily'), ...readings)}
      />
      <Text variant="caption" tone="secondary">
        {verdict}
      </Text>
    </ChartCard>
  );
}

export function MoodHistory(): ReactElement {
  const today = useJournal((state) => state.today);
  const [size, setSize] = useState<(typeof WINDOWS)[number]>('weekly');
  // The latest window follows today. One paged back to keeps its dates when the day changes.
  const [pagedTo, setPagedTo] = useState<Day>();
  const last = Math.min(pagedTo ?? today, today);
  const days = DAYS_IN[size];
  const shown = useMoodWindow(lastDays(days, last));
  const pageTo = (day: Day): void => setPagedTo(day < today ? day : undefined);
  const paging = {
    onEarlier: shown?.hasEarlier ? () => pageTo(last - days) : undefined,
    onLater: last < today ? () => pageTo(last + days) : undefined,
  };

  return (
    <Page header={{ title: t('mood.history'), onBack: usePaneBack() }}>
      <Segments
        label={t('mood.window')}
        options={WINDOWS}
        labelOf={(option) => t(`mood.windows.${option}`)}
        value={size}
        onChange={setSize}
      />
      {shown && (
        <>
          <DailyAverages shown={shown} paging={paging} today={today} />
          <TriggersCard entries={shown.entries} />
          <Card title={t('mood.byTime')}>
            {averagesByTimeOfDay(shown.entries).map(({ time, average }) => (
              <MeterRow
                key={time}
                testID={`time-row-${time}`}
                label={t(`mood.times.${time}`)}
                figure={average === null ? t('common.noFigure') : withDecimals(average, 1)}
                share={(average ?? 0) / ONE_TO_FIVE.length}
              />
            ))}
          </Card>
        </>
      )}
    </Page>
  );
}
