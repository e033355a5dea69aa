import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/common/Stack';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { TextField } from '@/components/forms/TextField';
import type { Form } from '@/components/forms/useForm';
import type { HabitForm } from '@/domain/habits/form';
import { MAX_TARGET } from '@/domain/records/vocabulary';
import { t } from '@/i18n';
import { useTextScale } from '@/theme/textScale';

import { CountStepper, STEPPER_WIDTH } from '../components/CountStepper';

const UNIT_WIDTH = 96;

/** The target and, beside it, what it counts: "20" "pages". */
export function TargetField({ form }: { form: Form<HabitForm> }): ReactElement {
  const label = t(`habitEditor.target.${form.values.period}`);
  const target = form.field('target');
  return (
    <Row wrap gap="snug" style={styles.row}>
      <View style={styles.target}>
        <FieldFrame label={label} error={target.error} attention={target.attention}>
          <CountStepper label={label} most={MAX_TARGET} {...target} />
        </FieldFrame>
      </View>
      <View style={[styles.unit, { flexBasis: UNIT_WIDTH * useTextScale() }]}>
        <TextField
          label={t('habitEditor.unit')}
          placeholder={t('habitEditor.unitPlaceholder')}
          autoCapitalize="none"
          returnKeyType="done"
          {...form.field('unit')}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  target: { width: STEPPER_WIDTH },
  unit: { flexGrow: 1, flexShrink: 1 },
});
