import type { Conventions } from '@/domain/conventions';
import type { Zone } from '@/domain/datetime';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  zone: Zone;
  /** Looks up the device's time zone again, and returns its name. */
  refreshZone(): string;
  conventions: Conventions;
}
