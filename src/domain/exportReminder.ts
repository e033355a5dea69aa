import { toDay, type Day } from './calendar';
import type { Settings } from './records/types';

const DAYS_OF_QUIET = 30;

/** The day of the oldest change that no export holds, once it is time to mention it. */
export function exportOverdueSince(
  { unexportedSince, exportPutOffOn }: Settings,
  today: Day,
): Day | undefined {
  if (!unexportedSince || today - toDay(unexportedSince) < DAYS_OF_QUIET) return undefined;
  // Either way, so that a clock that was once years ahead cannot silence it for good.
  const isPutOff = exportPutOffOn && Math.abs(today - toDay(exportPutOffOn)) < DAYS_OF_QUIET;
  return isPutOff ? undefined : toDay(unexportedSince);
}
