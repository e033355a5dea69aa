import { expect, test } from 'vitest';

import { aValue } from '../../support/records';
import { repositoryOn, sqliteConnection } from '../../support/sqlite';
import { startOnStandIns } from '../../support/standIns';

test.each([
  ['memory', () => undefined],
  ['SQLite', () => repositoryOn(sqliteConnection())],
])('in %s, a restored record is back in its place', async (_, open) => {
  const values = [aValue(), aValue(), aValue()];
  const { repository } = await startOnStandIns({ journal: { values }, repository: open() });
  for (const { id } of values) {
    await repository.restore(await repository.remove('values', id));
    expect(await repository.list('values')).toEqual(values);
  }
});
