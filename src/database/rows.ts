import type { SqlConnection, SqlValue } from '../types/services/storage';

type ColumnValues<Row> = Record<keyof Row, SqlValue | boolean>;

export async function findRow<Row>(
  sql: SqlConnection,
  source: string,
  parameters?: SqlValue[],
): Promise<Row | null> {
  const [row] = await sql.getAll<Row>(source, parameters);
  return row ?? null;
}

/** For statements that always return a row, such as aggregates. */
export async function getRow<Row>(
  sql: SqlConnection,
  source: string,
  parameters?: SqlValue[],
): Promise<Row> {
  const row = await findRow<Row>(sql, source, parameters);
  if (row === null) throw new Error(`Expected one row from: ${source}`);
  return row;
}

/** The `id` column of each row that `source` selects. */
export async function selectIds(
  sql: SqlConnection,
  source: string,
  parameters?: SqlValue[],
): Promise<string[]> {
  const rows = await sql.getAll<{ id: string }>(source, parameters);
  return rows.map(({ id }) => id);
}

/** Quoted, because `end` is a keyword. */
export function formatColumns(columns: readonly string[]): string {
  return columns.map((column) => `"${column}"`).join();
}

function runInsert<Row extends ColumnValues<Row>>(
  sql: SqlConnection,
  table: string,
  row: Row,
  conflictClause: string,
): Promise<number> {
  const columns = Object.keys(row);
  const values = Object.values<SqlValue | boolean>(row);
  return sql.run(
    `INSERT INTO ${table} (${formatColumns(columns)}) VALUES (${columns.map(() => '?').join()})
     ${conflictClause}`,
    values.map((value) => (typeof value === 'boolean' ? Number(value) : value)),
  );
}

/** Inserts `row`, whose keys are column names, and resolves `false` if a unique key is taken. */
export async function insertRowIfAbsent<Row extends ColumnValues<Row>>(
  sql: SqlConnection,
  table: string,
  row: Row,
): Promise<boolean> {
  return (await runInsert(sql, table, row, 'ON CONFLICT DO NOTHING')) > 0;
}

/** One statement that skips each row whose unique key is taken. Resolves the number inserted. */
export function insertRowsIfAbsent<Row>(
  sql: SqlConnection,
  table: string,
  columns: readonly (keyof Row & string)[],
  rows: readonly Row[],
): Promise<number> {
  const placeholders = `(${columns.map(() => '?').join()})`;
  return sql.run(
    `INSERT INTO ${table} (${formatColumns(columns)})
     VALUES ${rows.map(() => placeholders).join()} ON CONFLICT DO NOTHING`,
    rows.flatMap((row) => columns.map((column) => row[column] as SqlValue)),
  );
}

/** Inserts `row`, whose keys are column names, or updates the row that has its `id`. */
export async function upsertRow<Row extends ColumnValues<Row> & { id: string | number }>(
  sql: SqlConnection,
  table: string,
  row: Row,
): Promise<void> {
  const assignments = Object.keys(row)
    .filter((column) => column !== 'id')
    .map((column) => `"${column}" = excluded."${column}"`);
  await runInsert(sql, table, row, `ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`);
}
