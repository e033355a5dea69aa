import { t } from '@/i18n';
import { createQueue } from '@/services/queue';
import { StorageError } from '@/services/repository/errors';

import { explainFailure } from './storageTrouble';
import { dismissToastsAbout, showToast } from './toasts';

const inTurn = createQueue();

/**
 * Runs one change: check the rule, write, then update the store. Commands run one at a time, so each
 * check sees the one before it. A storage failure gives `undefined` and shows a toast, which the
 * next success withdraws.
 */
export async function command<Result>(
  change: () => Promise<Result>,
  failure: string = t('errors.saveFailed'),
): Promise<Result | undefined> {
  try {
    const result = await inTurn(change);
    dismissToastsAbout(failure);
    return result;
  } catch (error) {
    if (!(error instanceof StorageError)) throw error;
    showToast({ message: explainFailure(failure, error), about: failure, isError: true });
    return undefined;
  }
}

/** A command whose only result is whether it was stored. */
export async function simpleCommand(change: () => Promise<void>): Promise<boolean> {
  return (await command(() => change().then(() => true))) ?? false;
}

/** Reads what a question to the user needs, such as how many logs a deletion takes along. */
export function lookUp<Result>(read: () => Promise<Result>): Promise<Result | undefined> {
  return command(read, t('errors.readFailed'));
}
