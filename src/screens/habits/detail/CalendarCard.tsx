import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useNoteDays } from '@/application/queries/habitNotes';
import { ChartCard, useChartWidth } from '@/components/charts/ChartCard';
import { Heatmap } from '@/components/charts/Heatmap';
import { weeksThatFit } from '@/components/charts/heatmapGrid';
import { usePaging } from '@/components/charts/usePaging';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Stack';
import { metRangesIn, shadesOver } from '@/domain/habits/shades';
import { rangeOf, scaleOf } from '@/domain/periods';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { daySpan, monthSpan } from '@/i18n/dates';
import { spoken } from '@/i18n/phrases';
import { space } from '@/theme/metrics';

import { daysSpoken } from '../chartWording';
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
  const paging = usePaging(startDay, today, weeksThatFit(width), weeks);
  const first = weeks.firstDayOf(paging.first);
  const weeksEnd = rangeOf(weeks, paging.last).last;
  const shown = { first, last: Math.min(weeksEnd, today) };
  const shades = shadesOver(history, shown);
  const noteDays = useNoteDays(habit.id, shown) ?? [];
  const summary = spoken(
    t('charts.calendarSummary', { span: daySpan(shown, today), days: daysSpoken(shades) }),
    noteDays.length > 0 && t('charts.days.noted', { count: new Set(noteDays).size }),
  );

  return (
    <ChartCard title={t('charts.calendar')} caption={monthSpan(shown)} paging={paging}>
      <Heatmap
        first={first}
        shades={shades}
        metRanges={metRangesIn(history, { first, last: weeksEnd })}
        noteDays={noteDays}
        today={today}
        width={width}
        color={color}
        summary={summary}
        hint={t('charts.calendarHint')}
        onPressDay={(day) => showDayLog(habit, day)}
      />
      <Row>
        <CalendarLegend
          habit={habit}
          color={color}
          hasRests={shades.includes('rest')}
          hasNotes={noteDays.length > 0}
        />
        {today - startDay > 7 * WEEKS_IN_YEAR && (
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
