import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Stack';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { TextBox } from '@/components/forms/TextField';
import type { Field } from '@/components/forms/useForm';
import { MAX_TARGET } from '@/domain/records/vocabulary';
import { t } from '@/i18n';

export function TargetField({ label, ...field }: Field<string> & { label: string }): ReactElement {
  const target = Math.round(Number(field.value)) || 0;
  const stepBy = (step: number): void =>
    field.onChange(String(Math.min(MAX_TARGET, Math.max(1, target + step))));
  return (
    <FieldFrame label={label} error={field.error}>
      <Row>
        <IconButton
          icon="remove"
          label={t('forms.fewer')}
          disabled={target <= 1}
          onPress={() => stepBy(-1)}
        />
        <TextBox
          label={label}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.box}
          {...field}
        />
        <IconButton
          icon="add"
          label={t('forms.greater')}
          disabled={target >= MAX_TARGET}
          onPress={() => stepBy(1)}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { width: 88, textAlign: 'center' } });
