import { weekdayOf } from '@/domain/calendar';
import { goalChange, goalStartsOn } from '@/domain/habits/editing';
import { statusOf } from '@/domain/habits/figures';
import type { History } from '@/domain/habits/history';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';
import { dayAndMonth, relativeDay, weekdayName } from '@/i18n/dates';
import { inLine } from '@/i18n/phrases';

import { lengthText } from './wording';

/** "2 more by Sunday". One tick is not "1 more", least of all for something being given up. */
function leftText(
  { period, today, currentPeriod, rangeOf }: History,
  left: number,
  target: number,
): string {
  const { last } = rangeOf(currentPeriod);
  const day = period === 'weekly' ? weekdayName(weekdayOf(last), 'long') : dayAndMonth(last, today);
  const when = last === today ? t('dates.today') : t('outlook.by', { day });
  return t(target === 1 ? 'outlook.oneTick' : 'outlook.more', { left, when });
}

/** What the current period still asks: "1 more by Sunday makes it 10 weeks". */
export function outlookText(history: History): string {
  const { period, currentPeriod } = history;
  const { progress, target, isMet, streak } = statusOf(history);
  const needed = history.neededIn(currentPeriod);
  if (isMet) return t(`outlook.met.${period}`);
  if (needed === 0) return t(`outlook.nothingDue.${period}`);

  const left = leftText(history, target - progress, target);
  if (streak === 0) return t('outlook.starts', { left });
  return inLine(
    t('outlook.makes', { left, length: lengthText(period, streak + 1) }),
    needed < target && t('outlook.keeps', { count: Math.max(0, needed - progress) }),
  );
}

/** A goal that was changed in a period already met waits for the next one. */
export function comingGoalText(habit: Habit, history: History): string | undefined {
  const startsOn = goalStartsOn(history);
  const change = goalChange(habit.pastTargets?.at(-1) ?? habit, habit);
  if (startsOn <= history.today || !change) return undefined;
  const day = relativeDay(startsOn, history.today);
  return t(`outlook.coming.${change}`, { target: habit.target, day });
}
