import { indexById, upsertById } from '../collections';
import { lastChange, type Zone } from '../datetime';
import { countLogsByHabit, NO_COUNTS } from '../habits/dayCounts';
import { historyOf, type Viewpoint } from '../habits/history';
import { streakChanges, type StreakChange } from '../habits/streaks';
import { LIST_NAMES, perList, type ListName, type Lists } from '../records/journal';

type DreamPart = 'dreamElements' | 'dreamEmotions';

interface Mergeable {
  id: string;
  updatedAt?: string;
}

export interface MergePlan {
  save: Lists;
  /** Elements and emotions that the winning copy of their dream does not have. */
  remove: Record<DreamPart, string[]>;
  added: number;
  updated: number;
}

function isSame(a: object, b: object): boolean {
  const [left, right] = [a, b] as Record<string, unknown>[] as [
    Record<string, unknown>,
    Record<string, unknown>,
  ];
  return Object.keys({ ...a, ...b }).every(
    (key) => left[key] === right[key] || JSON.stringify(left[key]) === JSON.stringify(right[key]),
  );
}

/** The file's records that are new, or at least as recent as the device's copy. */
function winners<Item extends Mergeable>(
  device: readonly Item[],
  file: readonly Item[],
  zone: Zone,
): Item[] {
  const stored = indexById(device);
  return file.filter((record) => {
    const rival = stored.get(record.id);
    return !rival || lastChange(record, zone) >= lastChange(rival, zone);
  });
}

/** A dream's parts follow the winning dream as a set. */
function partsFollowing<Part extends { id: string; dreamId: string }>(
  wonDreams: ReadonlySet<string>,
  device: readonly Part[],
  file: readonly Part[],
): { incoming: Part[]; stale: string[] } {
  const kept = indexById(device.filter(({ dreamId }) => !wonDreams.has(dreamId)));
  const incoming = file
    .filter(({ dreamId }) => wonDreams.has(dreamId))
    // Where another dream's part already has the id, both must survive.
    .map((part) => (kept.has(part.id) ? { ...part, id: `${part.dreamId}/${part.id}` } : part));
  const arriving = indexById(incoming);
  return {
    incoming,
    stale: device.map(({ id }) => id).filter((id) => !kept.has(id) && !arriving.has(id)),
  };
}

export function planMerge(device: Lists, file: Lists, zone: Zone): MergePlan {
  const incoming: Record<ListName, Mergeable[]> = perList((list) =>
    winners<Mergeable>(device[list], file[list], zone),
  );
  const wonDreams = new Set(incoming.dreams.map(({ id }) => id));
  const elements = partsFollowing(wonDreams, device.dreamElements, file.dreamElements);
  const emotions = partsFollowing(wonDreams, device.dreamEmotions, file.dreamEmotions);
  incoming.dreamElements = elements.incoming;
  incoming.dreamEmotions = emotions.incoming;

  let [added, updated] = [0, 0];
  for (const list of LIST_NAMES) {
    const stored = indexById<Mergeable>(device[list]);
    incoming[list] = incoming[list].filter((record) => {
      const rival = stored.get(record.id);
      if (rival && isSame(record, rival)) return false;
      if (rival) updated++;
      else added++;
      return true;
    });
  }
  return {
    save: incoming as Lists,
    remove: { dreamElements: elements.stale, dreamEmotions: emotions.stale },
    added,
    updated,
  };
}

/** The streaks on the device that this merge would shorten. */
export function fallingStreaks(
  device: Lists,
  plan: MergePlan,
  viewpoint: Viewpoint,
): StreakChange[] {
  const countsBefore = countLogsByHabit(device.habitLogs);
  const countsAfter = countLogsByHabit(upsertById(device.habitLogs, plan.save.habitLogs));
  const edited = indexById(plan.save.habits);
  return device.habits
    .flatMap((habit) =>
      streakChanges(
        habit.name,
        historyOf(habit, countsBefore.get(habit.id) ?? NO_COUNTS, [], viewpoint),
        historyOf(
          edited.get(habit.id) ?? habit,
          countsAfter.get(habit.id) ?? NO_COUNTS,
          [],
          viewpoint,
        ),
      ),
    )
    .filter(({ before, after }) => after.length < before.length);
}
