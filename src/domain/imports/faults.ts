export const MAX_MEGABYTES = { zip: 128, table: 64, habitKit: 32 } as const;
export const MAX_ZIP_FILES = 2000;
export const MAX_HABITS = 1000;
export const MEGABYTE = 1024 * 1024;

export type ForeignKind = 'database' | 'workbook' | 'picture' | 'pdf';
export type Expectation =
  'date' | 'dateOrder' | 'mark' | 'loopValue' | 'number' | 'name' | 'period' | 'heading';

/** Why another tracker's file was refused. */
export type TrackerFault =
  | { kind: ForeignKind | 'notUtf8' | 'otherJson' | 'otherZip' | 'brokenZip' | 'needsWholeZip' }
  | { kind: 'noTable' | 'noHabits' }
  | { kind: 'tooLarge' | 'unpacksTooLarge' | 'tooManyFiles' | 'tooManyHabits'; limit: number }
  | { kind: 'notJson' | 'unreadable'; detail: string }
  | { kind: 'openQuote'; row: number; file?: string }
  | {
      kind: 'cell';
      row: number;
      column: string;
      text: string;
      expected: Expectation;
      file?: string;
    }
  | { kind: 'entry'; list: string; place: number; field: string };

export class TrackerError extends Error {
  constructor(readonly fault: TrackerFault) {
    super(`File refused: ${fault.kind}`);
  }
}

export function refuse(fault: TrackerFault): never {
  throw new TrackerError(fault);
}

/** Runs a library call, and turns whatever it throws into a refusal. */
export function orRefuse<Result>(
  call: () => Result,
  fault: (detail: string) => TrackerFault,
): Result {
  try {
    return call();
  } catch (error) {
    throw error instanceof TrackerError ? error : new TrackerError(fault((error as Error).message));
  }
}
