import type { SqlConnection } from '../types/services/storage';

import { getRow } from './rows';

interface CourseTotals {
  stepCount: number;
  practisedSec: number;
  entryCount: number;
}

/** What the user did in the current cycle. Imported entries were written elsewhere. */
export function getCourseTotals(sql: SqlConnection): Promise<CourseTotals> {
  return getRow(
    sql,
    `SELECT
       (SELECT count(DISTINCT series || number) FROM stepDone
        WHERE cycleNumber = progress.cycleNumber) AS stepCount,
       (SELECT coalesce(sum(actualSec), 0) FROM practiceSession
        WHERE cycleNumber = progress.cycleNumber) AS practisedSec,
       (SELECT count(*) FROM journalEntry
        WHERE cycleNumber = progress.cycleNumber AND deletedAt IS NULL
          AND importSourceId IS NULL) AS entryCount
     FROM progress`,
  );
}
