import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHistory } from '@/application/selectors';
import { useIsWide } from '@/components/charts/CardPair';
import { Titles } from '@/components/common/Titles';
import { Touchable } from '@/components/common/Touchable';
import { sequence } from '@/domain/calendar';
import { completionsOn } from '@/domain/habits/figures';
import { shadeOn } from '@/domain/habits/shades';
import { t } from '@/i18n';
import { spoken } from '@/i18n/phrases';
import { showRecord } from '@/navigation/actions';
import { space } from '@/theme/metrics';

import type { RowProps } from './gridProps';
import { weekTotalText } from './spanWording';
import { WeekCell } from './WeekCell';
import { WeekDays } from './WeekDays';
import { HabitIcon } from '../components/HabitIcon';

export const WeekRow = memo(function WeekRow({ habit, first, last }: RowProps): ReactElement {
  const isWide = useIsWide();
  const history = useHistory(habit);
  const total = weekTotalText(habit, history, { first, last });
  return (
    <View style={[styles.row, isWide && styles.abreast]}>
      <Touchable
        testID={`review-row-${habit.id}`}
        label={spoken(habit.name, total)}
        accessibilityHint={t('overview.opensHabit')}
        style={[styles.name, styles.abreast, isWide && styles.grown]}
        onPress={() => showRecord('habits', habit.id)}
      >
        <HabitIcon habit={habit} />
        <Titles title={habit.name} subtitle={total} />
      </Touchable>
      <WeekDays>
        {sequence(first, last).map((day) => (
          <WeekCell
            key={day - first}
            habit={habit}
            day={day}
            today={history.today}
            count={completionsOn(history, day)}
            shade={shadeOn(history, day)}
          />
        ))}
      </WeekDays>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  abreast: { flexDirection: 'row', alignItems: 'center' },
  name: { gap: space.snug, paddingHorizontal: space.md },
  grown: { flex: 1 },
});
