import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { spoken } from '@/i18n/phrases';
import { usePalette } from '@/theme/theme';

import type { Field } from './useForm';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { outOfReach } from '../platform/concealment';

const ROOM_FOR_SWITCH = 72;

interface Props extends Field<boolean> {
  label: string;
  hint?: string;
  disabled?: boolean;
}

/** The whole row is the control, since a bare switch is under 44 points high. */
export function Toggle({ label, hint, disabled, value, onChange }: Props): ReactElement {
  const colors = usePalette();
  // The browser's switch has its own name for the thumb colour when on.
  const thumb = { thumbColor: colors.onGradient, activeThumbColor: colors.onGradient };
  return (
    <View>
      <Touchable
        role="switch"
        label={spoken(label, hint)}
        disabled={disabled}
        aria-checked={value}
        style={styles.row}
        onPress={() => onChange(!value)}
      >
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        ) : null}
      </Touchable>
      <View style={styles.switch} {...outOfReach(true)}>
        <Switch
          value={value}
          disabled={disabled}
          trackColor={{ false: colors.switchOff, true: colors.accent }}
          ios_backgroundColor={colors.switchOff}
          {...thumb}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: ROOM_FOR_SWITCH },
  switch: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
