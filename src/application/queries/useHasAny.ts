import { useStored } from './useStored';

const TABLE_OF = { dreams: 'dreams', mood: 'moodEntries' } as const;

export function useHasAny(area: keyof typeof TABLE_OF, enabled: boolean): boolean | undefined {
  return useStored(
    [area, 'any'],
    async (repository) => (await repository.list(TABLE_OF[area], { limit: 1 })).length > 0,
    { enabled },
  );
}
