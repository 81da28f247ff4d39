import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules } from 'react-native';

import { buildWidgetEntry } from '../../test/fixtures/widgets';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const SMALL_WIDGET = { widgetName: 'SmallStepWidget', widgetId: 1, width: 158, height: 158 };
const MEDIUM_WIDGET = { widgetName: 'MediumStepWidget', widgetId: 2, width: 338, height: 158 };

// Only the native module is mocked. The library reads it on import, so the import comes after it.
const nativeModule = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
NativeModules.AndroidWidget = nativeModule;
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const widgets = require('./widgets').createWidgets();
const runHeadlessTask = registerHeadlessTask.mock.lastCall[1]();

const getDrawnTree = () => nativeModule.drawWidgetById.mock.lastCall[0].light;
const listNodes = (node) => [node, ...node.children.flatMap(listNodes)];
const listTexts = (tree) => listNodes(tree).flatMap(({ props }) => props.text || []);
const findProps = (tree, type) => listNodes(tree).find((node) => node.type === type).props;

async function runUpdateTask(widgetInfo) {
  await runHeadlessTask({ ...widgetInfo, widgetAction: 'WIDGET_UPDATE' });
  return getDrawnTree();
}

async function drawEntry(widgetInfo, fields = {}) {
  await widgets.publishTimeline([buildWidgetEntry(fields)]);
  return runUpdateTask(widgetInfo);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  nativeModule.drawWidgetById.mockClear();
  nativeModule.getWidgetInfo.mockResolvedValue([]);
});

test('a widget added before the first launch shows the app’s name', async () => {
  expect(listTexts(await runUpdateTask(MEDIUM_WIDGET))).toEqual(['Daycairn']);
});

test('publishing redraws a small widget with the step alone', async () => {
  nativeModule.getWidgetInfo.mockResolvedValueOnce([SMALL_WIDGET]);
  await widgets.publishTimeline([buildWidgetEntry()]);

  expect(listTexts(getDrawnTree())).toEqual(['STEP 40', 'Your mood is choosing the evidence']);
});

test('the medium widget adds a ring whose arc matches the ratio', async () => {
  const tree = await drawEntry(MEDIUM_WIDGET);
  const { svgString } = findProps(tree, 'SvgWidget');
  const [, arcLength, circumference] = /stroke-dasharray="(\S+) (\S+)"/.exec(svgString);

  expect(listTexts(tree).slice(2)).toEqual(['6', 'of 15 min']);
  expect(Number(arcLength) / Number(circumference)).toBeCloseTo(0.4);
});

test.each([
  [500, 'STEP 40'],
  [1999, 'STEP 40'],
  [2000, 'STEP 41'],
])('at %d ms the task draws %s from the stored timeline', async (nowMs, expectedOverline) => {
  await widgets.publishTimeline([
    buildWidgetEntry({ startMs: 1000, overline: 'STEP 40' }),
    buildWidgetEntry({ startMs: 2000, overline: 'STEP 41' }),
  ]);
  jest.setSystemTime(nowMs);

  expect(listTexts(await runUpdateTask(SMALL_WIDGET))[0]).toBe(expectedOverline);
});

test('a square widget crops the painting without distorting it', async () => {
  const { imageWidth, imageHeight } = findProps(await drawEntry(SMALL_WIDGET), 'ImageWidget');

  expect([Math.round(imageWidth), imageHeight]).toEqual([338, 158]);
});

test('a right-to-left title puts the ring on the left', async () => {
  expect(listTexts(await drawEntry(MEDIUM_WIDGET, { direction: 'rtl' }))[0]).toBe('6');
});

test('the whole widget links to Today', async () => {
  expect((await drawEntry(SMALL_WIDGET)).props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'daycairn://today' },
  });
});
