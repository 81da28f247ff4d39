import { openTestDatabase } from '../../test/testDevice';

let database;
const listValues = () => database.read((sql) => sql.getAll('SELECT value FROM sample'));

beforeEach(async () => {
  database = await openTestDatabase();
  await database.write((sql) => sql.execute('CREATE TABLE sample (value)'));
});

test('a failed transaction leaves an overlapping one whole', async () => {
  await Promise.allSettled([
    database.write(async (sql) => {
      await sql.run('INSERT INTO sample VALUES (1)');
      throw new Error('Injected failure');
    }),
    database.write(async (sql) => {
      await sql.run('INSERT INTO sample VALUES (2)');
      await sql.run('INSERT INTO sample VALUES (3)');
    }),
  ]);

  expect(await listValues()).toEqual([{ value: 2 }, { value: 3 }]);
});

test('a read never sees half a transaction', async () => {
  const [, rows] = await Promise.all([
    database.write(async (sql) => {
      await sql.run('INSERT INTO sample VALUES (1)');
      await sql.run('INSERT INTO sample VALUES (2)');
    }),
    listValues(),
  ]);

  expect(rows).toEqual([{ value: 1 }, { value: 2 }]);
});

test('a full disk is reported in place of the failing rollback', async () => {
  await database.read((sql) => sql.getAll('PRAGMA max_page_count = 1'));

  await expect(
    database.write((sql) => sql.run('INSERT INTO sample VALUES (zeroblob(1000000))')),
  ).rejects.toThrow('disk is full');
});
