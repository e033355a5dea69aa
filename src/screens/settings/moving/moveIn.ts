import { moveHabitsIn, readDestination } from '@/application/moving';
import { TrackerError, type TrackerFault } from '@/domain/imports/faults';
import { readTracker } from '@/domain/imports/read';
import type { Reading } from '@/domain/imports/tables/read';
import type { OnProgress } from '@/domain/progress';
import { t } from '@/i18n';
import { showReview } from '@/navigation/actions';
import type { PickedFile } from '@/services/files/types';
import { HABIT_COLORS } from '@/theme/colors';

import { showMovePreview } from './MovePreviewSheet';
import { resultText, trackerFaultText } from './wording';
import type { Outcome } from '../dataFlows';
import { runJob } from '../runJob';

const PALETTE = Object.values(HABIT_COLORS).map(({ light }) => light);

async function check(
  file: PickedFile,
  onProgress: OnProgress,
): Promise<{ readings?: Reading[]; fault?: TrackerFault }> {
  try {
    return { readings: await readTracker(file, onProgress) };
  } catch (error) {
    return {
      fault:
        error instanceof TrackerError
          ? error.fault
          : { kind: 'unreadable', detail: (error as Error).message },
    };
  }
}

/** Previews or refuses another tracker's file. Gives false for a file that may be a backup. */
export async function moveIn(
  file: PickedFile,
  report: (outcome: Outcome) => void,
): Promise<boolean> {
  const { readings, fault } =
    (await runJob(t('importing.checking'), (onProgress) => check(file, onProgress))) ?? {};
  if (fault) report({ kind: 'error', text: trackerFaultText(fault) });
  if (!readings?.[0]) return fault !== undefined;

  const destination = await readDestination(readings[0].tracker, PALETTE);
  if (!destination) return true;
  showMovePreview({
    readings,
    destination,
    async onMerge(plan) {
      const isStored = await runJob(t('importing.working'), (onProgress) => {
        onProgress(0);
        return moveHabitsIn(plan, onProgress);
      });
      const action = {
        label: t('moving.seeYear'),
        run: () => showReview('year'),
      };
      if (isStored) report({ kind: 'done', text: resultText(plan), action });
      return Boolean(isStored);
    },
  });
  return true;
}
