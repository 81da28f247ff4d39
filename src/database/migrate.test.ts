import { openTestDatabase } from '../../test/testDevice';

import { getSchemaVersion, migrateDatabase } from './migrate';
import { MIGRATIONS } from './migrations';

const FAILING_MIGRATION = 'CREATE TABLE sample (value); SELECT * FROM missingTable';

const listSampleTables = (sql) =>
  sql.getAll("SELECT name FROM sqlite_master WHERE name = 'sample'");

test('a new database has the latest schema version', async () => {
  const database = await openTestDatabase();

  expect(await database.read(getSchemaVersion)).toBe(MIGRATIONS.length);
});

test('only pending migrations run', async () => {
  const database = await openTestDatabase();
  await migrateDatabase(database, [...MIGRATIONS, 'CREATE TABLE sample (value)']);

  expect(await database.read(listSampleTables)).toEqual([{ name: 'sample' }]);
});

test('the error of a failed migration names its version', async () => {
  const database = await openTestDatabase();

  await expect(migrateDatabase(database, [...MIGRATIONS, FAILING_MIGRATION])).rejects.toThrow(
    `Migration ${MIGRATIONS.length + 1} failed`,
  );
});

test('a failed migration is rolled back', async () => {
  const database = await openTestDatabase();
  await Promise.allSettled([migrateDatabase(database, [...MIGRATIONS, FAILING_MIGRATION])]);

  expect(await database.read(listSampleTables)).toEqual([]);
});

test('a database from a newer version is refused', async () => {
  const database = await openTestDatabase();

  await expect(migrateDatabase(database, [])).rejects.toMatchObject({ code: 'newerVersion' });
});
