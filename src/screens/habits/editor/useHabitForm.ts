import { useState } from 'react';

import { checkHabit, previewHabitEdit, saveHabit } from '@/application/habits';
import { useRecordId } from '@/application/ids';
import { openNotificationSettings } from '@/application/reminders';
import { useJournal } from '@/application/store';
import { useForm, type Form } from '@/components/forms/useForm';
import { confirm } from '@/components/overlays/ask';
import { habitToForm, type HabitForm } from '@/domain/habits/form';
import { weekdaysOf } from '@/domain/habits/weekdays';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { showRecord } from '@/navigation/actions';
import { confirmStreakChanges } from '@/screens/shared/streakChanges';
import { HABIT_COLORS } from '@/theme/colors';

/** A name is enough. Each new habit takes the next colour. */
function blankForm(): HabitForm {
  const colors = Object.values(HABIT_COLORS);
  const { light } =
    colors[useJournal.getState().habits.length % colors.length] ?? HABIT_COLORS.green;
  return {
    name: '',
    icon: 'leaf',
    color: light,
    period: 'daily',
    target: '1',
    unit: '',
    weekdays: weekdaysOf({}),
    applyToPast: false,
    valueId: undefined,
    reminderTime: undefined,
    quietWhenDone: undefined,
  };
}

async function explainRefusedReminder(): Promise<void> {
  const wording = {
    title: t('reminders.refusedTitle'),
    body: t('reminders.refusedBody'),
    cancelLabel: t('common.close'),
  };
  if (await confirm(wording, t('reminders.openSettings'), 'primary')) openNotificationSettings();
}

export function useHabitForm(habit: Habit | undefined): Form<HabitForm> {
  const id = useRecordId(habit?.id);
  const [blank] = useState(blankForm);
  return useForm({
    initial: habit ? habitToForm(habit) : blank,
    check: (values) => checkHabit(values, id),
    async save(edited, values) {
      const rescoresPast = values.applyToPast || edited.period !== habit?.period;
      const dropsTargets = Boolean(habit?.pastTargets?.length);
      if (rescoresPast && !(await confirmStreakChanges(previewHabitEdit(edited), dropsTargets)))
        return false;
      const result = await saveHabit(values, id);
      if (result === 'savedWithoutReminder') void explainRefusedReminder();
      return result !== undefined;
    },
    onSaved: () => showRecord('habits', id),
  });
}
