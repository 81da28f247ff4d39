import markersJson from '../../assets/trail/markers.json';
import type { Series, StepOutline, StepRef } from '../types/course';
import { clamp } from '../utils/numbers';

import { COURSE_OUTLINE, getStepIndex } from './course';

/** Sizes and positions are in pixels of the whole painting, whose top is the end of the trail. */
export const PAINTING_WIDTH = 1170;
export const TILE_HEIGHT = 1600;
const STAGE_HEIGHT = 2 * TILE_HEIGHT;
const STAGE_COUNT = 15;
const MAIN_STAGE_COUNT = 12;
export const PAINTING_HEIGHT = STAGE_COUNT * STAGE_HEIGHT;

/** Tiles mounted on either side of the one at the centre of the viewport. */
const TILE_OVERSCAN_COUNT = 2;

interface TrailMarker extends StepRef {
  x: number;
  y: number;
}

/** `passed` is a step before the user's position that has no mark in this cycle. */
export type StepStatus = 'done' | 'passed' | 'current' | 'upcoming';

/** In the order of `COURSE_OUTLINE`. */
export const TRAIL_MARKERS = markersJson as TrailMarker[];

export function getStageCount(isContinuationUnlocked: boolean): number {
  return isContinuationUnlocked ? STAGE_COUNT : MAIN_STAGE_COUNT;
}

export function listStageNumbers(series: Series): number[] {
  const steps = COURSE_OUTLINE.filter((step) => step.series === series);
  return [...new Set(steps.map(({ stageNumber }) => stageNumber))];
}

export function listStageSteps(stageNumber: number): [StepOutline, ...StepOutline[]] {
  const [firstStep, ...otherSteps] = COURSE_OUTLINE.filter(
    (step) => step.stageNumber === stageNumber,
  );
  if (!firstStep) throw new RangeError(`The course has no stage number ${stageNumber}`);
  return [firstStep, ...otherSteps];
}

export function getStageTopY(stageNumber: number): number {
  return PAINTING_HEIGHT - stageNumber * STAGE_HEIGHT;
}

export function getMarkerY(step: StepRef): number {
  return TRAIL_MARKERS[getStepIndex(step)]?.y ?? 0;
}

export function getTileIndex(y: number): number {
  return Math.floor(clamp(y, 0, PAINTING_HEIGHT - 1) / TILE_HEIGHT);
}

export function getTileStageNumber(tileIndex: number): number {
  return STAGE_COUNT - Math.floor((tileIndex * TILE_HEIGHT) / STAGE_HEIGHT);
}

/** Whether a tile and its markers are mounted, with the painting cut off above `topY`. */
export function isTileMounted(tileIndex: number, centerTileIndex: number, topY: number): boolean {
  const isNearViewport = Math.abs(tileIndex - centerTileIndex) <= TILE_OVERSCAN_COUNT;
  return isNearViewport && tileIndex >= getTileIndex(topY);
}

export function getStepStatus(
  step: StepRef,
  displayedStep: StepRef | null,
  doneStepIndexes: readonly number[],
): StepStatus {
  const index = getStepIndex(step);
  const displayedIndex = displayedStep ? getStepIndex(displayedStep) : COURSE_OUTLINE.length;
  if (index === displayedIndex) return 'current';
  if (doneStepIndexes.includes(index)) return 'done';
  return index < displayedIndex ? 'passed' : 'upcoming';
}
