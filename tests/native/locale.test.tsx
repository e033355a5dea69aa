import { expect, test } from '@jest/globals';

import { deviceConventions } from '@/services/clock/deviceConventions';

import { deviceSettings } from './nativeModules';

test.each([
  ['en', 'US', false, 1, { uses24Hours: false, isMonthFirst: true, weekStart: 'sun' }],
  ['en', 'US', true, 2, { uses24Hours: true, isMonthFirst: true, weekStart: 'mon' }],
  ['en', 'AU', false, 2, { uses24Hours: false, isMonthFirst: false, weekStart: 'mon' }],
  ['ar', 'EG', false, 7, { uses24Hours: false, isMonthFirst: false, weekStart: 'sun' }],
  ['de', null, true, 2, { uses24Hours: true, isMonthFirst: false, weekStart: 'mon' }],
])(
  'a device set to %s, %s, 24 hours %s and weekday %i',
  (languageCode, regionCode, uses24hourClock, firstWeekday, expected) => {
    Object.assign(deviceSettings, { languageCode, regionCode, uses24hourClock, firstWeekday });
    expect(deviceConventions()).toEqual(expected);
  },
);
