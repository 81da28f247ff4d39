import { getStepOutline } from '../domain/course';
import {
  buildReview,
  type ReviewedStep,
  type ReviewEntry,
  type StepActivity,
} from '../domain/review';
import type { StepRef } from '../types/course';
import type { SqlConnection } from '../types/services/storage';

import { selectIds } from './rows';

const IN_CYCLE_AND_SERIES = 'cycleNumber = (SELECT cycleNumber FROM progress) AND series = ?';

/** The minutes and entry ids of each step that `reviewStep` covers, in the current cycle. */
export async function getReview(sql: SqlConnection, reviewStep: StepRef): Promise<ReviewedStep[]> {
  const outline = getStepOutline(reviewStep);
  const range = [outline.series, outline.reviewFrom ?? 0, outline.reviewTo ?? 0];
  // A step's days end with its first mark, so that going back to it later does not extend them.
  const activities = await sql.getAll<StepActivity>(
    `SELECT stepNumber, sum(actualSec) AS practisedSec, min(localDate) AS firstDate,
       coalesce(min(doneDate), max(localDate)) AS lastDate
     FROM (
       SELECT stepNumber, actualSec, localDate, NULL AS doneDate FROM practiceSession
       WHERE ${IN_CYCLE_AND_SERIES} AND stepNumber BETWEEN ? AND ?
       UNION ALL
       SELECT number, 0, date, date FROM stepDone
       WHERE ${IN_CYCLE_AND_SERIES} AND number BETWEEN ? AND ?)
     GROUP BY stepNumber ORDER BY firstDate`,
    [...range, ...range],
  );
  const dates = activities.flatMap(({ firstDate, lastDate }) => [firstDate, lastDate]).sort();
  const entries = await sql.getAll<ReviewEntry>(
    `SELECT id, localDate, createdAt, stepNumber FROM journalEntry
     WHERE deletedAt IS NULL AND ${IN_CYCLE_AND_SERIES} AND stepNumber BETWEEN ? AND ?
     UNION ALL
     SELECT id, localDate, createdAt, NULL FROM journalEntry
     WHERE deletedAt IS NULL AND series IS NULL AND localDate BETWEEN ? AND ?
     ORDER BY localDate, createdAt`,
    [...range, dates[0] ?? null, dates.at(-1) ?? null],
  );
  return buildReview(outline, activities, entries);
}

/** Newest first. */
export function listEarlierCycleEntryIds(sql: SqlConnection, step: StepRef): Promise<string[]> {
  return selectIds(
    sql,
    `SELECT id FROM journalEntry
     WHERE deletedAt IS NULL AND series = ? AND stepNumber = ?
       AND cycleNumber < (SELECT cycleNumber FROM progress)
     ORDER BY cycleNumber DESC, createdAt DESC`,
    [step.series, step.number],
  );
}
