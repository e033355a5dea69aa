import type { ReactElement } from 'react';

import { useViewpoint } from '@/application/selectors';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { partsOfDay, sequence, weekdayOf, type DayRange } from '@/domain/calendar';
import { weekdayName } from '@/i18n/dates';

import { WeekDays } from './WeekDays';

export function WeekdayHeadings({ first, last }: DayRange): ReactElement {
  const { today } = useViewpoint();
  return (
    <WeekDays>
      {sequence(first, last).map((day) => (
        <Column key={day} grow>
          <Text variant="small" tone={day === today ? 'text' : 'secondary'} centered maxScale={1.3}>
            {weekdayName(weekdayOf(day), 'short')}
          </Text>
          <Text
            variant={day === today ? 'label' : 'caption'}
            tone={day === today ? 'text' : 'secondary'}
            centered
            maxScale={1.3}
          >
            {partsOfDay(day).dayOfMonth}
          </Text>
        </Column>
      ))}
    </WeekDays>
  );
}
