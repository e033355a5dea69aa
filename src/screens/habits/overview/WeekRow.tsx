import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHistory } from '@/application/selectors';
import { useCardStyles } from '@/components/common/Card';
import { Row } from '@/components/common/Stack';
import { Titles } from '@/components/common/Titles';
import { sequence, type Day } from '@/domain/calendar';
import { completionsOn, standingOn } from '@/domain/habits/figures';
import type { History } from '@/domain/habits/history';
import { shadeOn } from '@/domain/habits/series';
import { currentStreak } from '@/domain/habits/streaks';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { space } from '@/theme/metrics';

import { HabitIcon } from '../components/HabitIcon';
import { ProgressLine } from '../components/ProgressLine';
import { progressText } from '../wording';
import { useWeekGrid } from './useWeekGrid';
import { WeekCell } from './WeekCell';

function progressInWeek(history: History, days: Day[]): string {
  const { period, today, scale, currentPeriod } = history;
  if (days.includes(today)) return progressText(period, standingOn(history, today));
  if (period === 'daily')
    return t('overview.daysMet', {
      met: days.filter((day) => history.verdictOf(day) === 'met').length,
    });
  const midweek = days[3] ?? today;
  return progressText(
    period,
    standingOn(history, midweek),
    scale.indexOf(midweek) !== currentPeriod,
  );
}

export const WeekRow = memo(function WeekRow({
  habit,
  firstDay,
}: {
  habit: Habit;
  firstDay: Day;
}): ReactElement {
  const card = useCardStyles();
  const grid = useWeekGrid();
  const history = useHistory(habit);
  const days = sequence(firstDay, firstDay + 6);
  return (
    <View style={[card.surface, styles.row, grid.hasNamesBeside && styles.beside]}>
      <Row gap="snug" grow={grid.hasNamesBeside} accessible style={styles.name}>
        <HabitIcon habit={habit} />
        <Titles title={habit.name}>
          <ProgressLine text={progressInWeek(history, days)} streak={currentStreak(history)} />
        </Titles>
      </Row>
      <View style={grid.days}>
        {days.map((day) => (
          <WeekCell
            key={day}
            habit={habit}
            day={day}
            today={history.today}
            count={completionsOn(history, day)}
            shade={shadeOn(history, day)}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  beside: { flexDirection: 'row', alignItems: 'center' },
  name: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
