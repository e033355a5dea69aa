import DateTimePicker from '@react-native-community/datetimepicker';
import { useLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useJournal } from '@/application/store';
import { TOUCH_TARGET } from '@/theme/metrics';
import { usePalette, useScheme } from '@/theme/theme';

import { fromPickerDate, PICKER_ZONE, toPickerDate, type PickerProps } from './pickerValue';

/** iOS draws its own compact control. Android and the browser have twins of this file. */
export function Picker({ label, mode, value, onChange }: PickerProps): ReactElement {
  const [{ regionCode }] = useLocales();
  const weekStart = useJournal((state) => state.settings.weekStart);
  // A locale is the only way to name the first weekday. A time takes none, or it would lose the
  // device's own 24-hour switch.
  const locale = mode === 'date' ? `en_${regionCode ?? 'US'}@fw=${weekStart}` : undefined;
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      locale={locale}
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
