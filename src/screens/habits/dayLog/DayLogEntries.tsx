import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { undoLog } from '@/application/logs';
import { useLogsOn } from '@/application/queries/logs';
import { Button } from '@/components/common/Button';
import { useCardStyles } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Titles } from '@/components/common/Titles';
import { toDay, type Day } from '@/domain/calendar';
import { dateOf, timeOf } from '@/domain/datetime';
import type { Habit, HabitLog } from '@/domain/records/types';
import { t } from '@/i18n';
import { relativeDay } from '@/i18n/dates';
import { space } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';
import { useHabitColor } from '@/theme/theme';

const ENTRY_HEIGHT = 50;

function entryText({ date, createdAt, count }: HabitLog, today: Day): string {
  const time = timeOf(createdAt);
  const entry =
    dateOf(createdAt) === date
      ? t('log.loggedAt', { time })
      : t('log.addedLater', { day: relativeDay(toDay(createdAt), today), time });
  return count > 1 ? t('log.times', { entry, count }) : entry;
}

/** Half a row shows that there is more to scroll to. */
function rowsInView({ period, target }: Habit): number {
  if (period !== 'daily') return 1.6;
  return Math.min(target, 3.6);
}

interface Props {
  habit: Habit;
  day: Day;
  today: Day;
}

/** Its height is fixed, so the buttons around it stay under the finger as entries come and go. */
export function DayLogEntries({ habit, day, today }: Props): ReactElement {
  const card = useCardStyles();
  const color = useHabitColor(habit.color);
  const logs = useLogsOn(habit.id, day);
  const height = rowsInView(habit) * (ENTRY_HEIGHT * useTextScale() + space.sm) - space.sm;
  return (
    <ScrollView
      nestedScrollEnabled
      style={{ height, flexGrow: 0 }}
      contentContainerStyle={[styles.entries, logs?.length === 0 && styles.centred]}
    >
      {logs?.length === 0 && (
        <Text tone="secondary" centered>
          {t('log.nothing')}
        </Text>
      )}
      {logs?.map((log) => (
        <Row key={log.id} style={[card.surface, styles.entry]}>
          <Icon name="checkmark-circle" size={24} color={color} />
          <Titles title={entryText(log, today)} />
          <Button
            kind="plain"
            caption={t('common.undo')}
            label={t('log.undoEntry', { entry: entryText(log, today) })}
            onPress={() => undoLog(log.id)}
          />
        </Row>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  entries: { flexGrow: 1, gap: space.sm },
  centred: { justifyContent: 'center' },
  entry: { minHeight: ENTRY_HEIGHT, paddingLeft: space.md, paddingRight: space.sm },
});
