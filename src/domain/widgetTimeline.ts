import { MS_PER_HOUR } from '../constants/time';
import type { StepRef } from '../types/course';
import type { Progress } from '../types/records';
import type { SkyPhase } from '../types/time';

import { isSameStep } from './course';
import { listHourStartsMs } from './hourStarts';
import { getLocalDate } from './localDate';
import { getDisplayedStep } from './progress';
import { getSkyPhase } from './sky';

/** After travel west, a done step can stay displayed for three dates. */
const TIMELINE_HORIZON_HOURS = 96;
/** iOS renders all entries at once in 30 MB, each with a painting, so sky changes are limited. */
const SKY_HORIZON_MS = 30 * MS_PER_HOUR;

interface WidgetTimelineInput {
  progress: Progress;
  /** The practice of the day that `nowMs` counts for. */
  practisedSec: number;
  dayStartHour: number;
  nowMs: number;
}

export interface WidgetState {
  startMs: number;
  /** `null` when the course is complete. */
  step: StepRef | null;
  practisedSec: number;
  skyPhase: SkyPhase;
}

function hasSameContent(first: WidgetState, second: WidgetState): boolean {
  return (
    isSameStep(first.step, second.step) &&
    first.practisedSec === second.practisedSec &&
    first.skyPhase === second.skyPhase
  );
}

/** The state at `nowMs`, then each change that happens while the app stays closed. */
export function planWidgetStates(input: WidgetTimelineInput): WidgetState[] {
  const { progress, practisedSec, dayStartHour, nowMs } = input;
  const today = getLocalDate(nowMs, dayStartHour);
  const states: WidgetState[] = [];

  for (const startMs of [nowMs, ...listHourStartsMs(nowMs, TIMELINE_HORIZON_HOURS)]) {
    const date = getLocalDate(startMs, dayStartHour);
    const state: WidgetState = {
      startMs,
      step: getDisplayedStep(progress, date),
      practisedSec: date === today ? practisedSec : 0,
      skyPhase: startMs - nowMs <= SKY_HORIZON_MS ? getSkyPhase(startMs) : 'day',
    };
    const previousState = states.at(-1);
    if (!previousState || !hasSameContent(previousState, state)) states.push(state);
  }
  return states;
}
