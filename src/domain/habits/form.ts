import type { ClockTime, IsoDateTime } from '../datetime';
import type { Period } from '../periods';
import { pastTargetsAfter } from './editing';
import type { History } from './history';
import { isEveryDay, weekdaysOf, type Weekday } from './weekdays';
import { check, type Checked } from '../records/problems';
import { habitSchema } from '../records/schemas';
import type { Habit } from '../records/types';

export interface HabitForm {
  name: string;
  icon: string;
  color: string;
  period: Period;
  /** As typed. */
  target: string;
  unit: string;
  weekdays: Weekday[];
  applyToPast: boolean;
  valueId: string | undefined;
  reminderTime: ClockTime | undefined;
  /** Absent for a new reminder, until the user moves the switch. */
  quietWhenDone: boolean | undefined;
}

export function habitToForm(habit: Habit): HabitForm {
  const { name, icon, color, period, unit = '', valueId, reminderTime } = habit;
  return {
    name,
    icon,
    color,
    period,
    unit,
    valueId,
    reminderTime,
    target: String(habit.target),
    weekdays: weekdaysOf(habit),
    applyToPast: false,
    quietWhenDone: reminderTime ? Boolean(habit.quietWhenDone) : undefined,
  };
}

/** A new weekly or monthly reminder starts out quiet, or it would ring for days after it is done. */
export const isQuietWhenDone = ({ quietWhenDone, period }: HabitForm): boolean =>
  quietWhenDone ?? period !== 'daily';

/** `NaN` for anything but digits, so that "2.5" and "1e1" are refused and not read as something else. */
export const typedCount = (text: string): number =>
  /^\s*-?\d+\s*$/.test(text) ? Number(text) : NaN;

export interface HabitContext {
  id: string;
  now: IsoDateTime;
  stored: { habit: Habit; history: History } | undefined;
}

export function habitFromForm(form: HabitForm, { id, now, stored }: HabitContext): Checked<Habit> {
  const edit = {
    ...form,
    target: typedCount(form.target),
    weekdays: form.period === 'daily' && !isEveryDay(form) ? weekdaysOf(form) : undefined,
  };
  return check(habitSchema, {
    id,
    archived: false,
    createdAt: now,
    ...stored?.habit,
    ...edit,
    name: form.name.trim(),
    unit: form.unit.trim() || undefined,
    quietWhenDone: (form.reminderTime && isQuietWhenDone(form)) || undefined,
    pastTargets: stored && pastTargetsAfter(stored.habit, edit, stored.history),
  });
}
