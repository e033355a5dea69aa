import type { ReactElement } from 'react';

import { useRecordId } from '@/application/ids';
import { saveValue } from '@/application/values';
import { OneOf } from '@/components/forms/Choices';
import { ScoreField } from '@/components/forms/ScoreField';
import { TextField } from '@/components/forms/TextField';
import { useForm } from '@/components/forms/useForm';
import type { Value } from '@/domain/records/types';
import { LIFE_DOMAINS } from '@/domain/records/vocabulary';
import { valueFromForm, valueToForm } from '@/domain/values/forms';
import { t } from '@/i18n';
import { showRecord } from '@/navigation/actions';
import { EditorPage } from '@/screens/shared/EditorPage';

export function ValueEditor({ value }: { value?: Value }): ReactElement {
  const id = useRecordId(value?.id);
  const form = useForm({
    initial: valueToForm(value),
    check: (values) => valueFromForm(values, id, value),
    save: saveValue,
    onSaved: () => showRecord('values', id),
  });
  const domains = LIFE_DOMAINS.map((domain) => ({
    value: domain,
    label: t(`values.domains.${domain}`),
  }));
  return (
    <EditorPage title={t(value ? 'values.editTitle' : 'values.newTitle')} form={form}>
      <TextField label={t('common.name')} autoFocus={!value} {...form.field('name')} />
      <OneOf label={t('values.domain')} options={domains} {...form.field('domain')} />
      <TextField multiline label={t('values.description')} {...form.field('description')} />
      <ScoreField label={t('values.importance')} {...form.field('importance')} />
    </EditorPage>
  );
}
