import { STAGE_LOADERS } from '../../content';
import { COURSE_OUTLINE } from '../domain/course';

import { getStep } from './steps';

const FIRST_STEP = { series: 'main', number: 1 };

test('all 449 steps resolve to their own text', () => {
  expect(new Set(COURSE_OUTLINE.map((step) => getStep(step, 'en').title)).size).toBe(449);
});

test('a step that is missing in the chosen language falls back to English', () => {
  const stageLoaders = { ...STAGE_LOADERS, de: [() => ({ name: 'Talwiese', steps: [] })] };

  expect(getStep(FIRST_STEP, 'de', stageLoaders)).toMatchObject({
    language: 'en',
    title: 'Let the ground take your weight',
  });
});

test('only the stage of the step is loaded, in the chosen language', () => {
  const loadedStages = [];
  const trackLoads = (language) =>
    STAGE_LOADERS.en.map((loadStage, index) => () => {
      loadedStages.push(`${language}/${index + 1}`);
      return loadStage();
    });
  getStep({ series: 'main', number: 40 }, 'de', { en: trackLoads('en'), de: trackLoads('de') });

  expect(loadedStages).toEqual(['de/2']);
});
