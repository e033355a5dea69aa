import { joinDreams, type DreamEntry } from '@/domain/dreams/entries';
import type { Repository, Selection } from '@/services/repository/types';

/** At most a few megabytes of text, and a short enough read that a save can slip in after it. */
export const DREAMS_PER_PAGE = 100;

/** Newest first. */
export async function readEntries(
  repository: Repository,
  selection: Selection<'dreams'>,
): Promise<DreamEntry[]> {
  const dreams = await repository.list('dreams', { ...selection, newestBy: ['date', 'createdAt'] });
  const where = { dreamId: dreams.map(({ id }) => id) };
  const dreamElements = await repository.list('dreamElements', { where });
  const dreamEmotions = await repository.list('dreamEmotions', { where });
  return joinDreams({ dreams, dreamElements, dreamEmotions });
}

interface Walk<Dream, Kept> {
  readPage(offset: number): Promise<Dream[]>;
  /** What to hold on to. The rest of the page can be collected. */
  keep(page: Dream[]): Kept[];
  limit: number;
  signal: AbortSignal;
}

/** Reads pages of dreams until enough is kept, they run out, or the answer is no longer wanted. */
export async function walkDreams<Dream, Kept>({
  readPage,
  keep,
  limit,
  signal,
}: Walk<Dream, Kept>): Promise<Kept[]> {
  const kept: Kept[] = [];
  for (let offset = 0; kept.length < limit && !signal.aborted; offset += DREAMS_PER_PAGE) {
    const page = await readPage(offset);
    kept.push(...keep(page));
    if (page.length < DREAMS_PER_PAGE) break;
  }
  return kept.slice(0, limit);
}
