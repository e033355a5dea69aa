import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { partsOfDay, sequence, weekdayOf, type Day } from '@/domain/calendar';
import { weekdayName } from '@/i18n/dates';

import { useWeekGrid } from './useWeekGrid';

/** Hidden from screen readers: each cell says its own date. */
export function WeekdayHeadings({ firstDay, today }: { firstDay: Day; today: Day }): ReactElement {
  return (
    <View style={useWeekGrid().days} aria-hidden>
      {sequence(firstDay, firstDay + 6).map((day) => (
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
    </View>
  );
}
