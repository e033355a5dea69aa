import type { ReactElement } from 'react';

import { useHistory } from '@/application/selectors';
import { Note } from '@/components/common/Note';
import { Toggle } from '@/components/forms/Toggle';
import type { Form } from '@/components/forms/useForm';
import { goalChange, goalStartsOn } from '@/domain/habits/editing';
import { habitFromForm, habitToForm, type HabitForm } from '@/domain/habits/form';
import type { History } from '@/domain/habits/history';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { fullDay } from '@/i18n/dates';

function pastKeptText(habit: Habit, edited: Habit, editedHistory: History): string {
  const change = goalChange(habit, edited);
  if (!change) return t('habitEditor.pastKept');
  const { today, period } = editedHistory;
  const startsOn = goalStartsOn(editedHistory);
  const when =
    startsOn > today
      ? t('habitEditor.startsOn', { day: fullDay(startsOn, today) })
      : t(`habitEditor.startsNow.${period}`);
  return t(`habitEditor.changed.${change}`, { when });
}

interface Props {
  habit: Habit;
  form: Form<HabitForm>;
}

/** Says what a new goal or period does to the past, and offers to apply the goal to it. */
export function GoalChangeNote({ habit, form }: Props): ReactElement | null {
  const { period, target, weekdays, applyToPast } = form.values;
  const { valid: edited = habit } = habitFromForm(
    { ...habitToForm(habit), target, weekdays },
    { id: habit.id, now: habit.createdAt, stored: { habit, history: useHistory(habit) } },
  );
  const editedHistory = useHistory(edited);
  if (period !== habit.period) return <Note text={t('habitEditor.regroups')} />;
  if (!edited.pastTargets?.length && !applyToPast) return null;
  return (
    <Note
      text={applyToPast ? t('habitEditor.rescores') : pastKeptText(habit, edited, editedHistory)}
    >
      <Toggle label={t('habitEditor.applyToPast')} {...form.field('applyToPast')} />
    </Note>
  );
}
