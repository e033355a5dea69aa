import type { History, Rests } from './history';
import type { Habit } from '../records/types';

/** A history with the records that it was made from, for figures over several habits. */
export interface HabitHistory extends History {
  habit: Habit;
  rests: Rests;
}
