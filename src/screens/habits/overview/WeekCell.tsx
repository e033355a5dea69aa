import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Swatch } from '@/components/charts/Swatch';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { Day } from '@/domain/calendar';
import type { Shade } from '@/domain/habits/shades';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { fullDay } from '@/i18n/dates';
import { spoken } from '@/i18n/phrases';
import { themedStyles, useHabitColor } from '@/theme/theme';

import { opensDayLog, tapHabit } from '../dayLog/tapHabit';

const MARK = 36;

interface Props {
  habit: Habit;
  day: Day;
  today: Day;
  count: number;
  shade: Shade;
}

export const WeekCell = memo(function WeekCell({
  habit,
  day,
  today,
  count,
  shade,
}: Props): ReactElement {
  const styles = useStyles();
  const color = useHabitColor(habit.color);
  const isFull = shade === 'full';
  const isPart = count > 0 && !isFull;
  const isOff = shade === 'rest' || shade === 'off';
  return (
    <Touchable
      label={spoken(
        habit.name,
        fullDay(day, today),
        isOff ? t(`charts.barState.${shade}`) : t('overview.logged', { count }),
      )}
      disabled={day > today}
      style={styles.cell}
      onPress={() => tapHabit(habit, day)}
      {...opensDayLog(habit, day)}
    >
      <View
        style={[
          styles.mark,
          isOff && styles.off,
          shade === 'outside' && day < today && styles.unstarted,
          day === today && shade === 'none' && styles.today,
          isFull && { backgroundColor: color },
          isPart && { borderWidth: 2, borderColor: color },
        ]}
      >
        {shade === 'rest' && <Swatch shade={shade} color={color} size={MARK} />}
        {isFull && <Icon name="checkmark" tone="onAccent" />}
        {isPart && (
          <Text variant="caption" maxScale={1.3}>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  cell: { flex: 1, alignItems: 'center' },
  mark: {
    width: MARK,
    height: MARK,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.track,
  },
  off: { backgroundColor: 'transparent', overflow: 'hidden', pointerEvents: 'none' },
  unstarted: { opacity: 0.5 },
  today: { borderWidth: 1, borderColor: colors.outline },
}));
