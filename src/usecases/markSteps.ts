import { getProgress, saveProgress } from '../database/progress';
import { deleteStepDone, hasStepDoneBetween, insertStepDone } from '../database/stepsDone';
import { isSameStep, toStepRef } from '../domain/course';
import { addLocalDays } from '../domain/localDate';
import { advanceProgress, canAdvanceOn, getCurrentStep, getUndoState } from '../domain/progress';
import type { StepRef } from '../types/course';
import type { SqlConnection } from '../types/services/storage';
import type { LocalDate } from '../types/time';

/** Records a mark with the id `markId`. Only a mark on the current step advances progress. */
export async function markStepDone(
  sql: SqlConnection,
  step: StepRef,
  date: LocalDate,
  markId: string,
): Promise<void> {
  const progress = await getProgress(sql);
  const { cycleNumber } = progress;
  await insertStepDone(sql, { id: markId, ...toStepRef(step), cycleNumber, date });
  if (isSameStep(step, getCurrentStep(progress))) {
    await saveProgress(sql, advanceProgress(progress, date));
  }
}

export async function canMarkYesterday(sql: SqlConnection, today: LocalDate): Promise<boolean> {
  const hasRecentMark = await hasStepDoneBetween(sql, addLocalDays(today, -1), today);
  return !hasRecentMark && canAdvanceOn(await getProgress(sql), today);
}

/** Does nothing when yesterday or today already has a mark. */
export async function markStepDoneYesterday(
  sql: SqlConnection,
  today: LocalDate,
  markId: string,
): Promise<void> {
  if (!(await canMarkYesterday(sql, today))) return;
  const step = getCurrentStep(await getProgress(sql));
  await markStepDone(sql, step, addLocalDays(today, -1), markId);
}

/** Does nothing once the day of the mark has passed. */
export async function undoMarkDone(sql: SqlConnection, today: LocalDate): Promise<void> {
  const progress = await getProgress(sql);
  const undoState = getUndoState(progress, today);
  if (!undoState || !progress.lastDoneDate) return;
  await deleteStepDone(sql, {
    ...getCurrentStep(undoState),
    cycleNumber: progress.cycleNumber,
    date: progress.lastDoneDate,
  });
  await saveProgress(sql, undoState);
}
