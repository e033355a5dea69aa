import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { Conventions } from '@/domain/conventions';

import { writesMonthFirst } from './dateOrder';

export function deviceConventions(): Conventions {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  // Formats go by the region, which on iOS may differ from that of the language.
  const [{ languageCode, regionCode }] = getLocales();
  return {
    uses24Hours: uses24hourClock !== false,
    isMonthFirst: writesMonthFirst([languageCode || 'en', regionCode].filter(Boolean).join('-')),
    weekStart: firstWeekday === Weekday.MONDAY ? 'mon' : 'sun',
  };
}
