import { indexById } from '@/domain/collections';
import { changedKeys, isSame } from '@/domain/merge/fieldStamps';
import type { Stamped } from '@/domain/records/types';

import { idsOf } from '../pages';
import type { Stage, TableName, Tables } from '../types';
import { copyOf, memoryReader, type Contents, type Row } from './reader';

const differ = (a: Stamped, b: Stamped): boolean =>
  changedKeys(a, b).length > 0 ||
  !isSame([a.updatedAt, a.fieldStamps], [b.updatedAt, b.fieldStamps]);

/** Tests each row beside the one with its id on the other side. */
const besideTwinIn =
  (other: Contents, test: (row: Row, twin: Row | undefined) => boolean) => (table: TableName) => {
    const twins = indexById(other[table]);
    return (row: Row): boolean => test(row, twins.get(row.id));
  };

export function memoryStage(
  journal: Contents,
  staged: Contents,
  tables: Pick<Tables, 'upsert' | 'delete'>,
): Stage {
  const isNewIn = besideTwinIn(journal, (_, twin) => !twin);
  const onlyOnDevice = memoryReader(
    journal,
    besideTwinIn(staged, (_, twin) => !twin),
  );

  return {
    file: memoryReader(staged),
    onlyInFile: memoryReader(staged, isNewIn),
    onlyOnDevice,
    changedInFile: memoryReader(
      staged,
      besideTwinIn(journal, (row, twin = row) => differ(row, twin)),
    ),
    async add(list, rows) {
      staged[list] = staged[list].concat(copyOf<Row[]>(rows));
    },
    indexLogsByDay: async () => undefined,
    async firstRepeatedId(list) {
      const seen = new Set<string>();
      const repeat = staged[list].find(({ id }) => seen.size === seen.add(id).size);
      return repeat && { place: seen.size + 1, id: repeat.id };
    },
    copyNew: (list, afterPlace, limit) =>
      tables.upsert<TableName>(
        list,
        staged[list].slice(afterPlace, afterPlace + limit).filter(isNewIn(list)),
      ),
    deleteOnlyOnDevice: async (list) =>
      tables.delete(list, { id: idsOf(await onlyOnDevice.select(list, {})) }),
  };
}
