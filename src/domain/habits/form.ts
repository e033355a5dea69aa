import type { ClockTime, IsoDateTime } from '../datetime';
import type { Period } from '../periods';
import type { DayCounts } from './dayCounts';
import { pastTargetsAfter } from './editing';
import type { Viewpoint } from './history';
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
  applyToPast: boolean;
  valueId: string | undefined;
  reminderTime: ClockTime | undefined;
}

export function habitToForm(habit: Habit): HabitForm {
  const { name, icon, color, period, valueId, reminderTime } = habit;
  return {
    name,
    icon,
    color,
    period,
    valueId,
    reminderTime,
    target: String(habit.target),
    applyToPast: false,
  };
}

export interface HabitContext {
  id: string;
  now: IsoDateTime;
  stored: Habit | undefined;
  counts: DayCounts;
  viewpoint: Viewpoint;
}

export function habitFromForm(
  form: HabitForm,
  { id, now, stored, counts, viewpoint }: HabitContext,
): Checked<Habit> {
  const target = /^\s*-?\d+\s*$/.test(form.target) ? Number(form.target) : NaN;
  return check(habitSchema, {
    id,
    archived: false,
    createdAt: now,
    ...stored,
    ...form,
    name: form.name.trim(),
    target,
    pastTargets: stored && pastTargetsAfter(stored, { ...form, target }, counts, viewpoint),
  });
}
