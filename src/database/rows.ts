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

function runInsert<Row extends ColumnValues<Row>>(
  sql: SqlConnection,
  table: string,
  row: Row,
  conflictClause: string,
): Promise<number> {
  const columns = Object.keys(row).map((column) => `"${column}"`);
  const values = Object.values<SqlValue | boolean>(row);
  return sql.run(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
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
