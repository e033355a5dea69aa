import type { ReactElement } from 'react';

import { OneOf } from '@/components/forms/Choices';
import { SegmentsField } from '@/components/forms/Segments';
import { TextField } from '@/components/forms/TextField';
import { PERIODS } from '@/domain/periods';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { EditorPage } from '@/screens/shared/EditorPage';
import { useValueOptions } from '@/screens/shared/useValueOptions';

import { GoalChangeNote } from './GoalChangeNote';
import { ColorField, IconField } from './LookFields';
import { ReminderField } from './ReminderField';
import { TargetField } from './TargetField';
import { useHabitForm } from './useHabitForm';
import { WeekdaysField } from './WeekdaysField';

export function HabitEditor({ habit }: { habit?: Habit }): ReactElement {
  const form = useHabitForm(habit);
  const { period, color } = form.values;
  const valueOptions = useValueOptions(habit?.valueId, form.values.valueId);
  return (
    <EditorPage title={t(habit ? 'habitEditor.editTitle' : 'habitEditor.newTitle')} form={form}>
      <TextField
        label={t('common.name')}
        placeholder={t('habitEditor.namePlaceholder')}
        autoFocus={!habit}
        returnKeyType="done"
        {...form.field('name')}
      />
      <SegmentsField
        label={t('habitEditor.period')}
        options={PERIODS}
        labelOf={(option) => t(`habitEditor.periods.${option}`)}
        {...form.field('period')}
      />
      <TargetField form={form} />
      {period === 'daily' && <WeekdaysField {...form.field('weekdays')} />}
      {habit && <GoalChangeNote habit={habit} form={form} />}
      <IconField color={color} {...form.field('icon')} />
      <ColorField {...form.field('color')} />
      {valueOptions.length > 0 && (
        <OneOf
          label={t('habitEditor.linkedValue')}
          options={[{ value: undefined, label: t('common.none') }, ...valueOptions]}
          {...form.field('valueId')}
        />
      )}
      <ReminderField habitId={habit?.id} form={form} />
    </EditorPage>
  );
}
