import { MS_PER_HOUR, MS_PER_MINUTE, SECONDS_PER_MINUTE } from '../../src/constants/time';
import { saveEntry } from '../../src/database/entries';
import { saveHighlight } from '../../src/database/highlights';
import { savePracticeSession } from '../../src/database/practiceSessions';
import { saveLockOn } from '../../src/database/privacy';
import { saveProgress } from '../../src/database/progress';
import { insertStepDone } from '../../src/database/stepsDone';
import { attachTag, findOrCreateTag } from '../../src/database/tags';
import { COURSE_OUTLINE, toStepRef } from '../../src/domain/course';
import { addLocalDays, getDayStartMs, getLocalDate } from '../../src/domain/localDate';
import { advanceProgress, createProgress, startCycle } from '../../src/domain/progress';
import { getStep } from '../../src/i18n/steps';
import type { StepOutline } from '../../src/types/course';
import type { Services } from '../../src/types/services';
import type { SqlConnection } from '../../src/types/services/storage';
import type { LocalDate } from '../../src/types/time';
import { createJournalStorage } from '../../src/usecases/journalStorage';

import { SAMPLE_ENTRIES, SAMPLE_HIGHLIGHTS } from './sampleWriting';

const SOUNDS = ['none', 'rain', 'stream', 'none', 'birds', 'wind'] as const;

interface HistoryOptions {
  doneStepCount: number;
  isRestarted?: boolean;
  lockOn?: boolean;
}

interface PracticeDay {
  step: StepOutline;
  localDate: LocalDate;
  startedAt: number;
}

/** One step a day up to yesterday, with a missed day now and then. */
function listPracticeDays(doneStepCount: number, today: LocalDate): PracticeDay[] {
  const days: PracticeDay[] = [];
  let localDate = today;
  for (const step of COURSE_OUTLINE.slice(0, doneStepCount).reverse()) {
    const isBeforeGap = step.number % 17 === 0 || step.number % 43 === 0;
    localDate = addLocalDays(localDate, isBeforeGap ? -2 : -1);
    const startedAt = getDayStartMs(localDate, 7) + ((step.number * 13) % 35) * MS_PER_MINUTE;
    days.unshift({ step, localDate, startedAt });
  }
  return days;
}

async function seedPractice(sql: SqlConnection, day: PracticeDay): Promise<void> {
  const { step, localDate, startedAt } = day;
  const durationSec = step.suggestedMinutes * SECONDS_PER_MINUTE;
  const id = crypto.randomUUID();
  await insertStepDone(sql, { id, ...toStepRef(step), cycleNumber: 1, date: localDate });
  await savePracticeSession(sql, {
    id,
    series: step.series,
    stepNumber: step.number,
    cycleNumber: 1,
    startedAt,
    localDate,
    plannedSec: durationSec,
    actualSec: durationSec,
    bell: 'gong',
    sound: SOUNDS[step.number % SOUNDS.length] ?? 'none',
    completed: true,
  });
}

async function seedEntries(sql: SqlConnection, days: PracticeDay[]): Promise<void> {
  const writingDays = days.filter(({ step }) => [1, 3, 4, 6, 8].includes(step.number % 11));
  for (const [index, { step, localDate, startedAt }] of writingDays.reverse().entries()) {
    const sample = SAMPLE_ENTRIES[index % SAMPLE_ENTRIES.length];
    if (!sample) continue;
    const createdAt = startedAt + (sample.isUnlinked ? 13 * MS_PER_HOUR : 15 * MS_PER_MINUTE);
    const id = crypto.randomUUID();
    await saveEntry(sql, {
      id,
      createdAt,
      updatedAt: createdAt,
      deletedAt: null,
      localDate,
      cycleNumber: 1,
      series: sample.isUnlinked ? null : step.series,
      stepNumber: sample.isUnlinked ? null : step.number,
      sessionId: null,
      importSourceId: null,
      bodyHtml: sample.bodyHtml,
    });
    for (const name of sample.tagNames) {
      const tag = await findOrCreateTag(sql, { id: crypto.randomUUID(), name, createdAt });
      await attachTag(sql, id, tag.id);
    }
  }
}

/** Highlights the first sentence of a step's second paragraph. */
async function seedHighlights(sql: SqlConnection, days: PracticeDay[]): Promise<void> {
  for (const { stepNumber, color, note } of SAMPLE_HIGHLIGHTS) {
    const day = days[stepNumber - 1];
    if (!day) continue;
    const [firstParagraph = '', secondParagraph = ''] = getStep(day.step, 'en').body;
    const quotedText = secondParagraph.slice(0, secondParagraph.search(/[.?]/) + 1);
    const start = firstParagraph.length + 1;
    await saveHighlight(sql, {
      id: crypto.randomUUID(),
      series: 'main',
      stepNumber,
      language: 'en',
      start,
      end: start + quotedText.length,
      quotedText,
      color,
      note,
      createdAt: day.startedAt,
      updatedAt: day.startedAt,
      localDate: day.localDate,
    });
  }
}

/** Creates the journal of someone who has done the first `doneStepCount` steps. */
export async function seedHistory(services: Services, options: HistoryOptions): Promise<void> {
  const nowMs = services.clock.getNowMs();
  const days = listPracticeDays(options.doneStepCount, getLocalDate(nowMs, 0));
  const progress = days.reduce(
    (previous, day) => advanceProgress(previous, day.localDate),
    createProgress({ series: 'main', number: 1 }, days[0]?.startedAt ?? nowMs),
  );
  const journal = createJournalStorage(services);
  const { database } = await journal.open();
  await database.write(async (sql) => {
    await saveProgress(sql, options.isRestarted ? startCycle(progress, 'main', 2) : progress);
    await saveLockOn(sql, options.lockOn ?? false);
    for (const day of days) await seedPractice(sql, day);
    await seedEntries(sql, days);
    await seedHighlights(sql, days);
  });
  await journal.close();
}
