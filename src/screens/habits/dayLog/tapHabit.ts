import { checkIn } from '@/application/logs';
import { useJournal } from '@/application/store';
import type { Day } from '@/domain/calendar';
import type { Habit } from '@/domain/records/types';

import { showDayLog } from './DayLogSheet';

/** The first tap of a day logs it; any later one opens that day's log. */
export async function tapHabit(habit: Habit, day?: Day): Promise<void> {
  if ((await checkIn(habit.id, day)) === 'alreadyLogged')
    showDayLog(habit, day ?? useJournal.getState().today);
}
