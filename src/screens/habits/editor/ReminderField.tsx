import type { ReactElement } from 'react';

import { useJournal } from '@/application/store';
import { Note } from '@/components/common/Note';
import { PickerField } from '@/components/forms/PickerField';
import { Toggle } from '@/components/forms/Toggle';
import type { Field } from '@/components/forms/useForm';
import type { ClockTime } from '@/domain/datetime';
import { t } from '@/i18n';

const FIRST_OFFERED_TIME = '09:00';

export function ReminderField({ value, ...field }: Field<ClockTime | undefined>): ReactElement {
  const isUnsupported = useJournal((state) => state.reminderPermission === 'unsupported');
  const isSwitchedOn = useJournal((state) => state.settings.remindersEnabled);
  if (isUnsupported) return <Note text={t('reminders.needsDevice')} />;
  return (
    <>
      <Toggle
        label={t('reminders.field')}
        value={value !== undefined}
        onChange={(isOn) => field.onChange(isOn ? FIRST_OFFERED_TIME : undefined)}
      />
      {value !== undefined && (
        <PickerField mode="time" label={t('reminders.time')} value={value} {...field} />
      )}
      {value !== undefined && !isSwitchedOn && <Note text={t('reminders.switchedOff')} />}
    </>
  );
}
