import { checkIn } from '@/application/logs';
import type { TouchableProps } from '@/components/common/Touchable';
import type { Day } from '@/domain/calendar';
import type { Habit } from '@/domain/records/types';
import { t } from '@/i18n';

import { showDayLog } from './DayLogSheet';

/** The first tap of a day logs it; any later one opens that day's log. */
export async function tapHabit(habit: Habit, day?: Day): Promise<void> {
  const result = await checkIn(habit.id, day);
  if (result === 'alreadyLogged' || result === 'archived') showDayLog(habit, day);
}

/** Props that open the day's log by a long press, or from a screen reader's list of actions. */
export function opensDayLog(
  habit: Habit,
  day?: Day,
): Pick<TouchableProps, 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'> {
  const open = (): void => showDayLog(habit, day);
  return {
    onLongPress: open,
    accessibilityActions: [{ name: 'longpress', label: t('log.open') }],
    onAccessibilityAction: open,
  };
}
