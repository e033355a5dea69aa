import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChartCard, useChartWidth } from '@/components/charts/ChartCard';
import { Heatmap } from '@/components/charts/Heatmap';
import { weeksThatFit } from '@/components/charts/heatmapGrid';
import { usePaging } from '@/components/charts/usePaging';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Stack';
import { heatmapSeries } from '@/domain/habits/series';
import { scaleOf } from '@/domain/periods';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { daySpan, monthSpan } from '@/i18n/dates';
import { space } from '@/theme/metrics';

import { CalendarLegend } from './CalendarLegend';
import type { CardProps } from './cardProps';
import { showDayLog } from '../dayLog/DayLogSheet';

const WEEKS_IN_YEAR = 52;

export function CalendarCard({
  habit,
  history,
  color,
}: CardProps & { habit: Habit }): ReactElement {
  const { today, startDay, weekStart } = history;
  const width = useChartWidth();
  const weeks = scaleOf('weekly', weekStart);
  const [earliest, latest] = [weeks.indexOf(startDay), weeks.indexOf(today)];
  const paging = usePaging(earliest, latest, weeksThatFit(width));
  const series = heatmapSeries(history, paging.first, paging.last);
  const summary = t('charts.calendarSummary', {
    span: daySpan(series, today),
    logged: series.shades.filter((shade) => shade > 0).length,
    days: series.shades.length,
  });

  return (
    <ChartCard title={t('charts.calendar')} caption={monthSpan(series)} paging={paging}>
      <Heatmap
        series={series}
        today={today}
        width={width}
        color={color}
        summary={summary}
        hint={t('charts.calendarHint')}
        onPressDay={(day) => showDayLog(habit, day)}
      />
      <Row>
        <CalendarLegend habit={habit} color={color} />
        {latest - earliest > WEEKS_IN_YEAR && (
          <Row gap="none" style={styles.yearJumps}>
            <IconButton
              bare
              icon="play-back-outline"
              label={t('charts.yearEarlier')}
              disabled={!paging.onEarlier}
              onPress={() => paging.moveBy(-WEEKS_IN_YEAR)}
            />
            <IconButton
              bare
              icon="play-forward-outline"
              label={t('charts.yearLater')}
              disabled={!paging.onLater}
              onPress={() => paging.moveBy(WEEKS_IN_YEAR)}
            />
          </Row>
        )}
      </Row>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  yearJumps: { marginRight: -space.snug, marginTop: -space.sm, marginBottom: -space.snug },
});
