import type { StageText } from '../../src/types/course';

const stageLoaders: (() => StageText)[] = [
  () => require('./stage-01.json'),
  () => require('./stage-02.json'),
  () => require('./stage-03.json'),
  () => require('./stage-04.json'),
  () => require('./stage-05.json'),
  () => require('./stage-06.json'),
  () => require('./stage-07.json'),
  () => require('./stage-08.json'),
  () => require('./stage-09.json'),
  () => require('./stage-10.json'),
  () => require('./stage-11.json'),
  () => require('./stage-12.json'),
  () => require('./stage-13.json'),
  () => require('./stage-14.json'),
  () => require('./stage-15.json'),
];

export default stageLoaders;
