import type { Progress } from '../types/records';
import type { SqlConnection } from '../types/services/storage';

import { findRow, getRow, upsertRow } from './rows';

interface ProgressRow extends Omit<
  Progress,
  'continuationUnlocked' | 'isCourseComplete' | 'previousState'
> {
  id: number;
  continuationUnlocked: number;
  isCourseComplete: number;
  previousState: string;
}

/** Resolves `null` until onboarding is complete. */
export async function findProgress(sql: SqlConnection): Promise<Progress | null> {
  const row = await findRow<ProgressRow>(sql, 'SELECT * FROM progress');
  if (!row) return null;
  const { id, ...columns } = row;
  return {
    ...columns,
    continuationUnlocked: row.continuationUnlocked === 1,
    isCourseComplete: row.isCourseComplete === 1,
    previousState: JSON.parse(row.previousState) as Progress | null,
  };
}

export async function getProgress(sql: SqlConnection): Promise<Progress> {
  const progress = await findProgress(sql);
  if (!progress) throw new Error('The progress table has no row: onboarding is not complete');
  return progress;
}

export function saveProgress(sql: SqlConnection, progress: Progress): Promise<void> {
  const previousState = JSON.stringify(progress.previousState);
  return upsertRow(sql, 'progress', { ...progress, id: 1, previousState });
}

/** Higher than every stored cycle: a restore can bring in records of cycles after the current one. */
export async function getUnusedCycleNumber(sql: SqlConnection): Promise<number> {
  const row = await getRow<{ cycleNumber: number }>(
    sql,
    `SELECT max(cycleNumber) + 1 AS cycleNumber FROM (
       SELECT cycleNumber FROM progress
       UNION ALL SELECT max(cycleNumber) FROM stepDone
       UNION ALL SELECT max(cycleNumber) FROM practiceSession
       UNION ALL SELECT max(cycleNumber) FROM journalEntry
       WHERE deletedAt IS NULL AND series IS NOT NULL)`,
  );
  return row.cycleNumber;
}
