import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { undoLog } from '@/application/logs';
import { useLogsOn } from '@/application/queries/logs';
import { Button } from '@/components/common/Button';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { toDay, type Day } from '@/domain/calendar';
import { dateOf, timeOf } from '@/domain/datetime';
import type { Habit, HabitLog } from '@/domain/records/types';
import { t } from '@/i18n';
import { clockTime, relativeDay } from '@/i18n/dates';
import { radius, space, TOUCH_TARGET } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';
import { themedStyles } from '@/theme/theme';

import { amountText } from '../wording';

function entryText(habit: Habit, { date, createdAt, count }: HabitLog, today: Day): string {
  const parts = {
    amount: habit.unit ? amountText(habit, count) : t('log.times', { count }),
    day: relativeDay(toDay(createdAt), today),
    time: clockTime(timeOf(createdAt)),
  };
  if (dateOf(createdAt) === date) return t(count > 1 ? 'log.amountAt' : 'log.loggedAt', parts);
  return t(count > 1 ? 'log.amountAddedLater' : 'log.addedLater', parts);
}

/** Part of a row shows that there is more to scroll to. */
function rowsInView({ period, target }: Habit): number {
  return period === 'daily' && target <= 2 ? target : 1.6;
}

interface Props {
  habit: Habit;
  day: Day;
  today: Day;
}

/** Its height is fixed, so the buttons around it stay under the finger as entries come and go. */
export function DayLogEntries({ habit, day, today }: Props): ReactElement {
  const styles = useStyles();
  const logs = useLogsOn(habit.id, day);
  const height = rowsInView(habit) * TOUCH_TARGET * Math.max(1, useTextScale());
  return (
    <ScrollView
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      style={[styles.panel, { height }]}
      contentContainerStyle={styles.centred}
    >
      {logs?.length === 0 && (
        <Text tone="secondary" centered>
          {t('log.nothing')}
        </Text>
      )}
      {logs?.map((log) => {
        const entry = entryText(habit, log, today);
        return (
          <Row key={log.id} style={styles.entry}>
            <Column grow>
              <Text>{entry}</Text>
            </Column>
            {!habit.archived && (
              <Button
                kind="plain"
                label={t('log.undoEntry', { entry })}
                caption={t('common.undo')}
                onPress={() => undoLog(log.id)}
              />
            )}
          </Row>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { flexGrow: 0, borderRadius: radius.control, backgroundColor: colors.track },
  centred: { flexGrow: 1, justifyContent: 'center' },
  entry: { minHeight: TOUCH_TARGET, paddingLeft: space.snug, paddingRight: space.xs },
}));
