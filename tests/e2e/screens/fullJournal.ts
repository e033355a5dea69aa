import { seededJournal } from '../../../bench/seededJournal.mjs';
import { aHabit, aLog } from '../../support/records';

export const seeded = seededJournal({ days: 400, habits: 3, today: '2026-06-10' });

/** The widest figures a row can hold: a 50-letter name, 31/31, and a streak of 100. */
const extreme = aHabit({
  id: 'extreme',
  name: 'W'.repeat(25) + 'm'.repeat(25),
  period: 'monthly',
  target: 31,
  position: -1,
  valueId: seeded.values[0].id,
  reminderTime: '07:30',
});
const monthlyLogs = Array.from({ length: 100 }, (_, back) =>
  aLog(extreme, new Date(Date.UTC(2026, 5 - back, 10)).toISOString().slice(0, 10), { count: 31 }),
);

export const fullJournal = {
  ...seeded,
  habits: [extreme, ...seeded.habits],
  habitLogs: [...monthlyLogs, ...seeded.habitLogs],
};
