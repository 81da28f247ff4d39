import { getStepIndex } from '../domain/course';
import type { StepRef } from '../types/course';
import type { StepDone } from '../types/records';
import type { SqlConnection } from '../types/services/storage';
import type { LocalDate } from '../types/time';

import { insertRowIfAbsent } from './rows';

/** Does nothing when the step already has a mark on that date in that cycle. */
export async function insertStepDone(sql: SqlConnection, stepDone: StepDone): Promise<void> {
  await insertRowIfAbsent(sql, 'stepDone', stepDone);
}

export async function deleteStepDone(
  sql: SqlConnection,
  { cycleNumber, series, number, date }: Omit<StepDone, 'id'>,
): Promise<void> {
  await sql.run(
    'DELETE FROM stepDone WHERE cycleNumber = ? AND series = ? AND number = ? AND date = ?',
    [cycleNumber, series, number, date],
  );
}

/** Both ends are included. */
export async function hasStepDoneBetween(
  sql: SqlConnection,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<boolean> {
  const rows = await sql.getAll('SELECT 1 FROM stepDone WHERE date BETWEEN ? AND ? LIMIT 1', [
    startDate,
    endDate,
  ]);
  return rows.length > 0;
}

/** The dates on which `step` was marked in the current cycle, latest first. */
export async function listStepDoneDates(sql: SqlConnection, step: StepRef): Promise<LocalDate[]> {
  const rows = await sql.getAll<Pick<StepDone, 'date'>>(
    `SELECT date FROM stepDone
     WHERE cycleNumber = (SELECT cycleNumber FROM progress) AND series = ? AND number = ?
     ORDER BY date DESC`,
    [step.series, step.number],
  );
  return rows.map((row) => row.date);
}

/** The indexes in `COURSE_OUTLINE` of the steps marked in the current cycle. */
export async function listDoneStepIndexes(sql: SqlConnection): Promise<number[]> {
  const steps = await sql.getAll<StepRef>(
    `SELECT DISTINCT series, number FROM stepDone
     WHERE cycleNumber = (SELECT cycleNumber FROM progress)`,
  );
  return steps.map(getStepIndex);
}
