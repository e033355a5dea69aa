export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'night'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

export const NIGHT_ENDS_AT_HOUR = 5;

export function timeOfDay(hour: number): TimeOfDay {
  if (hour < NIGHT_ENDS_AT_HOUR || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}
