import { COURSE_OUTLINE, toStepRef } from './course';
import { getTileIndex, getTileStageNumber, TRAIL_MARKERS } from './trail';

test('there is one marker for each step, in course order', () => {
  expect(TRAIL_MARKERS.map(toStepRef)).toEqual(COURSE_OUTLINE.map(toStepRef));
});

test('every marker lies in the painting of its stage', () => {
  expect(TRAIL_MARKERS.map(({ y }) => getTileStageNumber(getTileIndex(y)))).toEqual(
    COURSE_OUTLINE.map(({ stageNumber }) => stageNumber),
  );
});

test('markers are at least 162 px apart, which is 44 pt on a 320 pt screen', () => {
  const distances = TRAIL_MARKERS.map((marker, index) =>
    Math.min(
      ...TRAIL_MARKERS.slice(0, index).map(({ x, y }) => Math.hypot(x - marker.x, y - marker.y)),
    ),
  );

  expect(Math.min(...distances)).toBeGreaterThanOrEqual(162);
});
