import type { WeekStart } from './calendar';

/** How the device's owner reads times and dates. */
export interface Conventions {
  uses24Hours: boolean;
  isMonthFirst: boolean;
  /** Only a fresh install takes this; after that the setting decides. */
  weekStart: WeekStart;
}
