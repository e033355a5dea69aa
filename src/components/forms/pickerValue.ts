import { twoDigits } from '@/domain/datetime';

import type { Field } from './useForm';

export type PickerMode = 'date' | 'time';

/** The value is an `IsoDate` or a `ClockTime`, by mode. */
export interface PickerProps extends Field<string> {
  label: string;
  mode: PickerMode;
}

// Native pickers run in UTC here and only carry wall-clock digits, so no time zone can move a date.
export const PICKER_ZONE = 'UTC';

export function toPickerDate(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

export function fromPickerDate(mode: PickerMode, picked: Date): string {
  return mode === 'date'
    ? picked.toISOString().slice(0, 10)
    : `${twoDigits(picked.getUTCHours())}:${twoDigits(picked.getUTCMinutes())}`;
}
