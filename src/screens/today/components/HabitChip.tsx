import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { addLog } from '@/application/logs';
import { useCardStyles } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Titles } from '@/components/common/Titles';
import { Touchable } from '@/components/common/Touchable';
import type { Day } from '@/domain/calendar';
import { countOn } from '@/domain/habits/dayCounts';
import { dueOn } from '@/domain/habits/due';
import { standingOn } from '@/domain/habits/figures';
import type { HabitHistory } from '@/domain/habits/habitHistory';
import { logRefusal } from '@/domain/habits/logging';
import { groupOn } from '@/domain/today/groups';
import { t } from '@/i18n';
import { spoken } from '@/i18n/phrases';
import { HabitRing } from '@/screens/habits/components/HabitRing';
import { StatusLine } from '@/screens/habits/components/StatusLine';
import { opensDayLog, tapHabit } from '@/screens/habits/dayLog/tapHabit';
import { habitSpoken } from '@/screens/habits/wording';
import { space, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles, useHabitColor } from '@/theme/theme';

/** The alpha, in hex, of the habit's colour over a met chip. */
const TINT = '26';
const CORNER = 31;

interface Props {
  history: HabitHistory;
  /** Absent for today, so that a tap reads the clock. */
  pastDay: Day | undefined;
  columns: number;
}

export const HabitChip = memo(function HabitChip({
  history,
  pastDay,
  columns,
}: Props): ReactElement {
  const { habit } = history;
  const [card, styles, color] = [useCardStyles(), useStyles(), useHabitColor(habit.color)];
  const day = pastDay ?? history.today;
  const standing = standingOn(history, day);
  const isLogged = countOn(history.counts, day) > 0;
  const takesMore = isLogged && !logRefusal(history, day);
  const isDaily = habit.period === 'daily';
  const cannotWait =
    !isDaily &&
    dueOn(history, day) === 'due' &&
    t(pastDay === undefined ? 'today.cannotWait' : 'today.couldNotWait');

  return (
    <View style={[styles.cell, { width: `${100 / columns}%` }]}>
      <View
        style={[card.surface, styles.chip, groupOn(history, day) === 'notDue' && styles.notDue]}
      >
        <View style={[styles.chip, standing.isMet && { backgroundColor: color + TINT }]}>
          <Touchable
            testID={`habit-chip-${habit.id}`}
            label={spoken(habitSpoken(habit, history, day), cannotWait)}
            accessibilityHint={t(isLogged ? 'habits.opensLogHint' : 'habits.logsHint')}
            style={styles.main}
            onPress={() => tapHabit(habit, pastDay)}
            {...opensDayLog(habit, pastDay)}
          >
            {/* Another day's ring is not this one filling up. */}
            <HabitRing key={day} habit={habit} standing={standing} />
            <Titles title={habit.name}>
              <StatusLine habit={habit} history={history} day={day} />
            </Titles>
            {/* The place of the "+" is kept, so that its coming wraps no text and moves no chip. */}
            {!takesMore && (!isDaily || standing.target > 1) && <View style={styles.place} />}
          </Touchable>
          {cannotWait && (
            <View aria-hidden style={[styles.place, styles.overPlace]}>
              <Text variant="caption" tone="accent" centered maxScale={1.15}>
                {cannotWait}
              </Text>
            </View>
          )}
          {takesMore && (
            <IconButton
              repeats
              icon="add"
              label={t('habits.addOne', { name: habit.name })}
              style={styles.more}
              onPress={() => addLog(habit.id, pastDay)}
            />
          )}
        </View>
      </View>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  cell: { padding: space.xs },
  chip: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', borderRadius: CORNER },
  notDue: { backgroundColor: 'transparent', borderStyle: 'dashed', borderColor: colors.outline },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.snug, padding: space.sm },
  place: { width: TOUCH_TARGET, marginLeft: space.sm - space.snug },
  overPlace: { position: 'absolute', right: space.sm, alignSelf: 'center', pointerEvents: 'none' },
  more: { alignSelf: 'center', marginRight: space.sm },
}));
