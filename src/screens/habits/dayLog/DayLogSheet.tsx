import { useState, type ReactElement } from 'react';

import { addLog } from '@/application/logs';
import { useHistory } from '@/application/selectors';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { present } from '@/components/overlays/overlays';
import { Sheet } from '@/components/overlays/Sheet';
import { EARLIEST_DAY, type Day } from '@/domain/calendar';
import { countOn } from '@/domain/habits/dayCounts';
import { standingOn } from '@/domain/habits/figures';
import { logRefusal } from '@/domain/habits/logging';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { dayHeading } from '@/i18n/dates';

import { progressText } from '../wording';
import { DayLogEntries } from './DayLogEntries';

interface Props {
  habit: Habit;
  firstShown: Day;
  onClose(): void;
}

function DayLogSheet({ habit, firstShown, onClose }: Props): ReactElement {
  const [day, setDay] = useState(firstShown);
  const history = useHistory(habit);
  const { today, scale, currentPeriod, counts } = history;
  const footer = (
    <>
      <Button
        icon="add"
        label={t(countOn(counts, day) > 0 ? 'log.addAnother' : 'log.addFirst')}
        disabled={logRefusal(history, day) !== undefined}
        onPress={() => addLog(habit.id, day)}
      />
      <Button kind="secondary" label={t('common.close')} onPress={onClose} />
    </>
  );
  return (
    <Sheet
      title={habit.name}
      subtitle={progressText(
        habit.period,
        standingOn(history, day),
        scale.indexOf(day) !== currentPeriod,
      )}
      onClose={onClose}
      footer={footer}
    >
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('log.previousDay')}
          disabled={day <= EARLIEST_DAY}
          onPress={() => setDay(day - 1)}
        />
        <Column grow>
          <Text variant="label" centered aria-live="polite">
            {dayHeading(day, today)}
          </Text>
        </Column>
        <IconButton
          icon="chevron-forward"
          label={t('log.nextDay')}
          disabled={day >= today}
          onPress={() => setDay(day + 1)}
        />
      </Row>
      <DayLogEntries habit={habit} day={day} today={today} />
    </Sheet>
  );
}

export function showDayLog(habit: Habit, day: Day): void {
  present((close) => <DayLogSheet habit={habit} firstShown={day} onClose={close} />);
}
