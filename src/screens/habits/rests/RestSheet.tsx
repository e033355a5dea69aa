import type { ReactElement } from 'react';

import { changeRest, removeRest } from '@/application/rests';
import { useJournal } from '@/application/store';
import { Button } from '@/components/common/Button';
import { FormSheet } from '@/components/forms/FormSheet';
import { useForm } from '@/components/forms/useForm';
import { present } from '@/components/overlays/overlays';
import { restToDates, spanFromDates } from '@/domain/habits/breakForm';
import type { HabitRest } from '@/domain/records/types';
import { t } from '@/i18n';

import { BreakDateFields } from './BreakDateFields';

function RestSheet({ rest, onClose }: { rest: HabitRest; onClose(): void }): ReactElement {
  const today = useJournal((state) => state.today);
  const form = useForm({
    initial: restToDates(rest, today),
    check: spanFromDates,
    save: (span) => changeRest(rest, span),
    onSaved: onClose,
  });
  return (
    <FormSheet title={t('rests.change')} form={form} onClose={onClose}>
      <BreakDateFields form={form} />
      <Button
        kind="plain"
        icon="trash"
        label={t('rests.remove')}
        onPress={async () => (await removeRest(rest)) && onClose()}
      />
    </FormSheet>
  );
}

export function showRest(rest: HabitRest): void {
  present((close) => <RestSheet rest={rest} onClose={close} />);
}
