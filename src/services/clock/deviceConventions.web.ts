import type { Conventions } from '@/domain/conventions';

import { writesMonthFirst } from './dateOrder';

const MONDAY = 1;

// Firefox has no `getWeekInfo`.
type Locale = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** In a browser, expo-localization reports neither the clock nor the first weekday. */
export function deviceConventions(): Conventions {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const firstDay = (new Intl.Locale(locale) as Locale).getWeekInfo?.().firstDay ?? MONDAY;
  return {
    uses24Hours: !hour12,
    isMonthFirst: writesMonthFirst(locale),
    weekStart: firstDay === MONDAY ? 'mon' : 'sun',
  };
}
