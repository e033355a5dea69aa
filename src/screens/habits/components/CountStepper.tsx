import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Stack';
import { TextBox } from '@/components/forms/TextField';
import type { Field } from '@/components/forms/useForm';
import { t } from '@/i18n';
import { space, TOUCH_TARGET } from '@/theme/metrics';

const BOX_WIDTH = 68;
export const STEPPER_WIDTH = BOX_WIDTH + 2 * (TOUCH_TARGET + space.sm);

interface Props extends Field<string> {
  label: string;
  most: number;
}

/** A count from 1 to `most`, typed or stepped. */
export function CountStepper({ most, ...field }: Props): ReactElement {
  const count = Math.round(Number(field.value)) || 0;
  const stepBy = (step: number): void =>
    field.onChange(String(Math.min(most, Math.max(1, count + step))));
  return (
    <Row>
      <IconButton
        repeats
        icon="remove"
        label={t('forms.fewer')}
        disabled={count <= 1}
        onPress={() => stepBy(-1)}
      />
      <TextBox
        inputMode="numeric"
        selectTextOnFocus
        readOnly={most < 1}
        style={[styles.box, most < 1 && styles.spent]}
        {...field}
      />
      <IconButton
        repeats
        icon="add"
        label={t('forms.greater')}
        disabled={count >= most}
        onPress={() => stepBy(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { width: BOX_WIDTH, paddingHorizontal: space.xs, textAlign: 'center' },
  spent: { borderColor: 'transparent', backgroundColor: 'transparent' },
});
