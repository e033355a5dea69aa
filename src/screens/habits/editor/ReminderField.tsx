import type { ReactElement } from 'react';

import { useJournal } from '@/application/store';
import { Note } from '@/components/common/Note';
import { PickerField } from '@/components/forms/PickerField';
import { Toggle } from '@/components/forms/Toggle';
import type { Form } from '@/components/forms/useForm';
import { isQuietWhenDone, type HabitForm } from '@/domain/habits/form';
import { t } from '@/i18n';
import { useSilenceNote } from '@/screens/shared/reminderWording';

const FIRST_OFFERED_TIME = '09:00';

interface Props {
  habitId: string | undefined;
  form: Form<HabitForm>;
}

export function ReminderField({ habitId, form }: Props): ReactElement {
  const isUnsupported = useJournal((state) => state.reminderPermission === 'unsupported');
  const whySilent = useSilenceNote(habitId);
  const { value, ...time } = form.field('reminderTime');
  if (isUnsupported) return <Note text={t('reminders.needsDevice')} />;
  return (
    <>
      <Toggle
        label={t('reminders.field')}
        value={value !== undefined}
        onChange={(isOn) => time.onChange(isOn ? FIRST_OFFERED_TIME : undefined)}
      />
      {value !== undefined && (
        <>
          <PickerField mode="time" label={t('reminders.time')} value={value} {...time} />
          <Toggle
            label={t('habitEditor.quietWhenDone')}
            hint={t(`habitEditor.quietHint.${form.values.period}`)}
            {...form.field('quietWhenDone')}
            value={isQuietWhenDone(form.values)}
          />
          {whySilent && <Note text={whySilent} />}
        </>
      )}
    </>
  );
}
