import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { useViewpoint } from '@/application/selectors';
import { toDay } from '@/domain/calendar';
import { t } from '@/i18n';
import { clockTime, fullDay, uses24Hours } from '@/i18n/dates';

import { useInputStyles } from './inputStyles';
import { fromPickerDate, PICKER_ZONE, toPickerDate, type PickerProps } from './pickerValue';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function Picker({ label, mode, value, onChange, error }: PickerProps): ReactElement {
  const styles = useInputStyles();
  const { today, weekStart } = useViewpoint();
  const shown = mode === 'date' ? fullDay(toDay(value), today, 'short') : clockTime(value);
  const open = (): void =>
    DateTimePickerAndroid.open({
      mode,
      is24Hour: uses24Hours(),
      timeZoneName: PICKER_ZONE,
      firstDayOfWeek: weekStart === 'mon' ? 1 : 0,
      value: toPickerDate(mode, value),
      onValueChange: (_, picked) => onChange(fromPickerDate(mode, picked)),
    });
  return (
    <Touchable
      label={t('common.named', { label, value: shown })}
      style={[styles.box, Boolean(error) && styles.invalid]}
      onPress={open}
    >
      <Text>{shown}</Text>
    </Touchable>
  );
}
