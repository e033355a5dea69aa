import type { ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { LiveText } from '@/components/common/LiveText';
import { Column, Row } from '@/components/common/Stack';
import { EARLIEST_DAY, type Day } from '@/domain/calendar';
import { t } from '@/i18n';
import { dayHeading } from '@/i18n/dates';

interface Props {
  day: Day;
  today: Day;
  onStep(step: -1 | 1): void;
}

export function DayStepper({ day, today, onStep }: Props): ReactElement {
  return (
    <Row>
      <IconButton
        repeats
        icon="chevron-back"
        label={t('log.previousDay')}
        disabled={day <= EARLIEST_DAY}
        onPress={() => onStep(-1)}
      />
      <Column grow>
        <LiveText variant="label" centered>
          {dayHeading(day, today)}
        </LiveText>
      </Column>
      <IconButton
        repeats
        icon="chevron-forward"
        label={t('log.nextDay')}
        disabled={day >= today}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
