export type StorageFailure =
  'read' | 'write' | 'open' | 'openElsewhere' | 'newerRelease' | 'valueHasOpenTasks';

export class StorageError extends Error {
  constructor(
    readonly failure: StorageFailure,
    cause?: unknown,
  ) {
    super(cause instanceof Error ? cause.message : failure, { cause });
  }
}

/** A `catch` handler that gives any error the repository's type. */
export function failAs(failure: StorageFailure): (error: unknown) => never {
  return (error) => {
    throw error instanceof StorageError ? error : new StorageError(failure, error);
  };
}
