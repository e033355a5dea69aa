const NOVEMBER_22 = Date.UTC(2000, 10, 22);

export function writesMonthFirst(locale: string): boolean {
  const shown = new Intl.DateTimeFormat(locale, {
    month: 'numeric',
    day: 'numeric',
    calendar: 'gregory',
    numberingSystem: 'latn',
    timeZone: 'UTC',
  }).format(NOVEMBER_22);
  return shown.indexOf('11') < shown.indexOf('22');
}
