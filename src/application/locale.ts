import { DEFAULT_SETTINGS } from '@/domain/records/journal';
import type { Settings } from '@/domain/records/types';
import { services } from '@/services';

/** The settings of a fresh install, and those that Erase goes back to. */
export const freshSettings = (): Settings => ({
  ...DEFAULT_SETTINGS,
  weekStart: services.clock.conventions.weekStart,
});
