import type { ReactElement } from 'react';

import { useViewpoint } from '@/application/selectors';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { FieldFrame } from '@/components/forms/FieldFrame';
import type { Field } from '@/components/forms/useForm';
import { useTextRoom } from '@/components/layout/pane';
import { toggled } from '@/domain/collections';
import { weekdaysFrom, weekdaysOf, type Weekday } from '@/domain/habits/weekdays';
import { t } from '@/i18n';
import { radius, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { weekdayText } from '../wording';

export function WeekdaysField({
  value,
  onChange,
  error,
  attention,
}: Field<Weekday[]>): ReactElement {
  const styles = useStyles();
  const { weekStart } = useViewpoint();
  // Seven in a row, or else four and three.
  const flexBasis = useTextRoom() >= 7 * TOUCH_TARGET ? '14.2%' : '24.9%';
  const label = t('habitEditor.weekdays');
  return (
    <FieldFrame label={label} error={error} attention={attention}>
      <Row wrap gap="none" role="group" aria-label={label}>
        {weekdaysFrom(weekStart).map((weekday) => {
          const isChosen = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              label={weekdayText(weekday, 'long')}
              aria-checked={isChosen}
              style={[styles.day, { flexBasis }, isChosen && styles.chosen]}
              onPress={() => onChange(weekdaysOf({ weekdays: toggled(value, weekday) }))}
            >
              <Text variant="caption" tone={isChosen ? 'onAccent' : 'secondary'} centered>
                {weekdayText(weekday, 'short')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  // The gap is drawn inside the target, so that seven fit across a phone.
  day: {
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.accent },
}));
