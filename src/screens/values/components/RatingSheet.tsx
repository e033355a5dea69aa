import type { ReactElement } from 'react';

import { useRecordId } from '@/application/ids';
import { checkRating, saveRating } from '@/application/values';
import { Text } from '@/components/common/Text';
import { FormSheet } from '@/components/forms/FormSheet';
import { ScoreField } from '@/components/forms/ScoreField';
import { TextField } from '@/components/forms/TextField';
import { useForm } from '@/components/forms/useForm';
import { present } from '@/components/overlays/overlays';
import type { Value } from '@/domain/records/types';
import type { RatingForm } from '@/domain/values/forms';
import { t } from '@/i18n';

interface Props {
  value: Value;
  initial: RatingForm;
  onClose(): void;
}

function RatingSheet({ value, initial, onClose }: Props): ReactElement {
  const id = useRecordId(undefined);
  const form = useForm({
    initial,
    check: (values) => checkRating(values, { id, valueId: value.id }, initial),
    save: saveRating,
    onSaved: onClose,
  });
  return (
    <FormSheet title={t('values.rate')} form={form} onClose={onClose}>
      <Text tone="secondary">{t('values.rateQuestion', { name: value.name })}</Text>
      <ScoreField label={t('values.alignment')} {...form.field('score')} />
      <TextField multiline label={t('values.note')} {...form.field('note')} />
    </FormSheet>
  );
}

export function showRating(value: Value, initial: RatingForm): void {
  present((close) => <RatingSheet value={value} initial={initial} onClose={close} />);
}
