import { Linking } from 'react-native';

import { buildWidgetEntry } from '../../test/fixtures/widgets';
import { loadWidgetLayout } from '../../test/widgetRuntime';
import { StepWidget } from '../widgets/StepWidget.ios';

import { createWidgets } from './widgets';

const mockUpdateTimeline = jest.fn();
const mockCopyFile = jest.fn();

jest.mock('expo-widgets', () => ({
  widgetsDirectory: 'file:///group/ExpoWidgets/',
  createWidget: () => ({ updateTimeline: mockUpdateTimeline }),
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///asset.jpg' }) }) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((...pathParts) => ({ uri: pathParts.join(''), copy: mockCopyFile })),
}));

beforeEach(() => jest.clearAllMocks());

describe('the service', () => {
  test('each entry is dated with its start', async () => {
    const entries = [buildWidgetEntry({ startMs: 1000 }), buildWidgetEntry({ startMs: 2000 })];
    await createWidgets().publishTimeline(entries);

    expect(mockUpdateTimeline.mock.lastCall[0]).toMatchObject([
      { date: new Date(1000) },
      { date: new Date(2000) },
    ]);
  });

  test('the paintings are copied to the app group once', async () => {
    const widgets = createWidgets();
    await Promise.all([widgets.publishTimeline([]), widgets.publishTimeline([])]);

    expect(mockCopyFile.mock.calls.map(([destination]) => destination.uri)).toEqual([
      'file:///group/ExpoWidgets/dawn.jpg',
      'file:///group/ExpoWidgets/day.jpg',
      'file:///group/ExpoWidgets/dusk.jpg',
      'file:///group/ExpoWidgets/night.jpg',
    ]);
  });

  test('a failed copy is reported after the timeline is published', async () => {
    mockCopyFile.mockRejectedValueOnce(new Error('out of space'));

    await expect(createWidgets().publishTimeline([])).rejects.toThrow('out of space');
    expect(mockUpdateTimeline).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['daycairn://today', 1],
    ['daycairn://other', 0],
  ])('the URL %s reports %d taps', (url, expectedTapCount) => {
    const listener = jest.fn();
    createWidgets().addTapListener(listener);
    const [, emitUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;
    emitUrl({ url });

    expect(listener).toHaveBeenCalledTimes(expectedTapCount);
  });
});

describe('the layout in the runtime of expo-widgets', () => {
  let renderLayout;

  const listNodes = (node) => [
    node,
    ...[node.props.children].flat().filter(Boolean).flatMap(listNodes),
  ];
  const listTexts = (tree) => listNodes(tree).flatMap(({ props }) => props.text ?? []);
  const findProps = (tree, type) => listNodes(tree).find((node) => node.type === type)?.props;

  async function renderEntry(environment, fields = {}) {
    await createWidgets().publishTimeline([buildWidgetEntry(fields)]);
    const [[{ props }]] = mockUpdateTimeline.mock.lastCall;
    return renderLayout(props, { widgetRenderingMode: 'fullColor', ...environment });
  }

  beforeAll(() => {
    renderLayout = loadWidgetLayout(StepWidget);
  });

  test('the small widget shows the step alone', async () => {
    const tree = await renderEntry({ widgetFamily: 'systemSmall' });

    expect(listTexts(tree)).toEqual(['STEP 40', 'Your mood is choosing the evidence']);
  });

  test('the medium widget adds the ring', async () => {
    const tree = await renderEntry({ widgetFamily: 'systemMedium' });

    expect(findProps(tree, 'GaugeView').value).toBe(0.4);
    expect(listTexts(tree).slice(2)).toEqual(['6', 'of 15 min']);
  });

  test('the painting matches the sky phase', async () => {
    const tree = await renderEntry({ widgetFamily: 'systemSmall' }, { skyPhase: 'dusk' });

    expect(findProps(tree, 'ImageView').uiImage).toBe('file:///group/ExpoWidgets/dusk.jpg');
  });

  test('a tinted home screen gets no painting', async () => {
    const tree = await renderEntry({
      widgetFamily: 'systemSmall',
      widgetRenderingMode: 'accented',
    });

    expect(findProps(tree, 'ImageView')).toBeUndefined();
  });

  test('a right-to-left title puts the ring on the left', async () => {
    const tree = await renderEntry({ widgetFamily: 'systemMedium' }, { direction: 'rtl' });

    expect(listTexts(tree)[0]).toBe('6');
  });

  test('the whole widget links to Today', async () => {
    const tree = await renderEntry({ widgetFamily: 'systemSmall' });

    expect(tree.props.modifiers).toContainEqual({ $type: 'widgetURL', url: 'daycairn://today' });
  });

  test('the placeholder renders without props', () => {
    expect(listTexts(renderLayout({}, { widgetFamily: 'systemSmall' }))).toEqual(['Daycairn']);
  });
});
