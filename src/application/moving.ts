import { groupBy } from '@/domain/collections';
import { idsFrom } from '@/domain/imports/ids';
import { recordsOf, type Destination, type PlannedHabit } from '@/domain/imports/plan';
import type { Tracker } from '@/domain/imports/tracker';
import type { OnProgress } from '@/domain/progress';
import { KEPT_IDS } from '@/domain/records/journal';
import { services } from '@/services';

import { lookUp } from './command';
import { rewriteJournal } from './rewrite';
import { countsOf, restsOf, viewpointOf } from './selectors';
import { useJournal } from './store';
import { catchUp } from './time';

async function earlierHomeOf(key: string): Promise<string | undefined> {
  for (const list of ['habitLogs', 'habitRests', 'habitNotes'] as const) {
    const [record] = await services.repository.list(list, {
      where: { id: idsFrom(key) },
      newestBy: ['id'],
      limit: 1,
    });
    if (record) return record.habitId;
  }
  return undefined;
}

/** Reads what a preview needs to know of this journal. New habits take their colours from `palette`. */
export function readDestination(
  tracker: Tracker,
  palette: readonly string[],
): Promise<Destination | undefined> {
  return lookUp(async () => {
    const { repository } = services;
    const now = catchUp();
    const state = useJournal.getState();
    const notes = groupBy(await repository.list('habitNotes'), ({ habitId }) => habitId);
    const removed = await Promise.all(KEPT_IDS.map(([, list]) => repository.list(list)));
    const earlierHomes = new Map<string, string>();
    for (const { key } of state.habits.length > 0 ? tracker.habits : []) {
      const habitId = await earlierHomeOf(key);
      if (habitId) earlierHomes.set(key, habitId);
    }
    return {
      homes: state.habits.map((habit) => ({
        habit,
        isNew: false,
        counts: countsOf(state, habit.id),
        rests: restsOf(state, habit.id),
        notes: notes.get(habit.id) ?? [],
      })),
      earlierHomes,
      removedIds: new Set(removed.flat().map(({ id }) => id)),
      viewpoint: viewpointOf(state),
      now,
      palette,
    };
  });
}

export function moveHabitsIn(
  plan: readonly PlannedHabit[],
  onProgress?: OnProgress,
): Promise<boolean> {
  return rewriteJournal(
    () => services.repository.mergeById(recordsOf(plan), services.clock.zone, onProgress),
    { startsAfresh: false },
  );
}
