import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/theme/metrics';
import { usePalette, useScheme } from '@/theme/theme';

import { fromPickerDate, PICKER_ZONE, toPickerDate, type PickerProps } from './pickerValue';

/** iOS draws its own compact control. Android and the browser have twins of this file. */
export function Picker({ label, mode, value, onChange }: PickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      timeZoneName={PICKER_ZONE}
      themeVariant={useScheme()}
      accentColor={usePalette().accent}
      value={toPickerDate(mode, value)}
      onValueChange={(_, picked) => onChange(fromPickerDate(mode, picked))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'flex-start', minHeight: TOUCH_TARGET } });
