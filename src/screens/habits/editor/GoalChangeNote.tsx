import type { ReactElement } from 'react';

import { checkHabit } from '@/application/habits';
import { useHistory } from '@/application/selectors';
import { Note } from '@/components/common/Note';
import { Toggle } from '@/components/forms/Toggle';
import type { Form } from '@/components/forms/useForm';
import { targetStartsOn } from '@/domain/habits/editing';
import { habitToForm, type HabitForm } from '@/domain/habits/form';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { fullDay } from '@/i18n/dates';

/** Says what a new target or period does to the past, and offers to apply a target to it. */
export function GoalChangeNote({
  habit,
  form,
}: {
  habit: Habit;
  form: Form<HabitForm>;
}): ReactElement | null {
  const history = useHistory(habit);
  const { period, target, applyToPast } = form.values;
  if (period !== habit.period) return <Note text={t('habitEditor.regroups')} />;

  const { valid: edited } = checkHabit({ ...habitToForm(habit), target }, habit.id);
  if (!edited?.pastTargets?.length && !applyToPast) return null;

  const startsOn = targetStartsOn(edited ?? habit, history.counts, history);
  const starts =
    startsOn > history.today
      ? t('habitEditor.startsOn', { day: fullDay(startsOn, history.today) })
      : t(`habitEditor.startsNow.${period}`);
  const isNewTarget = edited !== undefined && edited.target !== habit.target;
  const kept = isNewTarget
    ? t('habitEditor.pastKeptAndStart', { starts })
    : t('habitEditor.pastKept');
  return (
    <Note text={applyToPast ? t('habitEditor.rescores') : kept}>
      <Toggle label={t('habitEditor.applyToPast')} {...form.field('applyToPast')} />
    </Note>
  );
}
