import type { ReactElement } from 'react';

import { setRestDay } from '@/application/rests';
import { Toggle } from '@/components/forms/Toggle';
import type { Day } from '@/domain/calendar';
import type { History } from '@/domain/habits/history';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';

interface Props {
  habit: Habit;
  history: History;
  day: Day;
}

export function RestDaySwitch({ habit, history, day }: Props): ReactElement {
  const isResting = history.isResting(day);
  const isOffAnyway = history.isOff(day) && !isResting;
  return (
    <Toggle
      label={t('rests.restDay')}
      hint={isOffAnyway ? t('rests.alreadyOff') : t(`rests.restDayHint.${habit.period}`)}
      value={isResting}
      onChange={(isRestDay) => setRestDay(habit.id, day, isRestDay)}
    />
  );
}
