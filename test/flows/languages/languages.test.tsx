import { screen } from '@testing-library/react-native';

import { STAGE_LOADERS } from '../../../content';
import { MS_PER_MINUTE } from '../../../src/constants/time';
import { getTranslator } from '../../../src/i18n';
import { relaunchApp, renderApp } from '../../renderApp';
import { openSettingsRow } from '../../settingsActions';
import { createTestDevice } from '../../testDevice';
import { advancePlayback } from '../../timerActions';
import { press, typeText } from '../../userActions';

function createDeviceIn(languageTag, regionCode = 'GB') {
  const device = createTestDevice();
  Object.assign(device.locale.deviceLocale, { languageTags: [languageTag], regionCode });
  return device;
}

/** The Latin words in all rendered text, placeholders and accessibility labels. */
function listLatinWords(node = screen.toJSON()) {
  if (Array.isArray(node)) return node.flatMap((child) => listLatinWords(child));
  if (typeof node === 'string') return node.replaceAll('Daycairn', '').match(/[a-z]+/gi) ?? [];
  const { accessibilityLabel, accessibilityHint, placeholder } = node.props;
  return [accessibilityLabel, accessibilityHint, node.props['aria-label'], placeholder]
    .concat(node.children)
    .filter(Boolean)
    .flatMap((child) => listLatinWords(child));
}

test('a whole day of practice in Arabic shows no English', async () => {
  const t = getTranslator('ar');
  const { device } = await renderApp({ device: createDeviceIn('ar-EG', 'EG'), progress: null });
  const latinWords = listLatinWords();
  async function pressAndInspect(key) {
    await press(t(key));
    latinWords.push(...listLatinWords());
  }

  await pressAndInspect('onboarding.begin');
  await pressAndInspect('common.continue');
  await pressAndInspect('onboarding.skip');
  await pressAndInspect('today.startPractice');
  await pressAndInspect('timer.begin');
  await pressAndInspect('timer.notificationOffer.decline');
  await advancePlayback(device, 5 * MS_PER_MINUTE);
  latinWords.push(...listLatinWords());
  await pressAndInspect('timer.writeNow');
  await typeText(t('editor.body'), 'صباح هادئ');
  await pressAndInspect('common.back');
  await pressAndInspect('today.markDone');
  await relaunchApp(device, '2027-03-09T07:00');

  expect([...latinWords, ...listLatinWords()]).toEqual([]);
});

test('numbers use the digits of the region', async () => {
  await renderApp({ device: createDeviceIn('ar-EG', 'EG') });

  expect(screen.getByText(/٤٠ · /)).toBeOnTheScreen();
});

describe('after choosing Arabic for the interface', () => {
  beforeEach(async () => {
    await renderApp({ progress: { currentNumber: 1 } });
    await openSettingsRow(/^Interface/);
    await typeText('Find a language', 'arab');
    await press('العربية', 'radio');
  });

  test('the layout is mirrored at once', () => {
    expect(screen.getByTestId('root-view')).toHaveProp('direction', 'rtl');
  });

  test('English step text keeps its own direction', () => {
    expect(screen.getByText(/^A woman gets/, { includeHiddenElements: true })).toHaveStyle({
      writingDirection: 'ltr',
    });
  });
});

test('a device language without step texts gets its own interface and English steps', async () => {
  await renderApp({ device: createDeviceIn('fi-FI', 'FI'), progress: { currentNumber: 1 } });

  expect(screen.getByRole('tab', { name: 'Tänään' })).toBeOnTheScreen();
  expect(screen.getByText('Let the ground take your weight')).toBeOnTheScreen();
});

test('a step that is missing in the chosen language is shown in English with a notice', async () => {
  const stageLoaders = jest.replaceProperty(STAGE_LOADERS, 'de', []);
  await renderApp({ settings: { stepLanguage: 'de' } });
  stageLoaders.restore();

  expect(
    screen.getByText('This step isn’t available in Deutsch yet, so it is shown in English.'),
  ).toBeOnTheScreen();
});

test.each([
  ['en-GB', true],
  ['ar-EG', false],
])(
  'in Arabic on an iPhone in %s, the slider has inverted = %s',
  async (languageTag, isInverted) => {
    const t = getTranslator('ar');
    await renderApp({ device: createDeviceIn(languageTag), settings: { uiLanguage: 'ar' } });
    await press(t('today.startPractice'));

    expect(screen.getByLabelText(t('timer.volume'))).toHaveProp('inverted', isInverted);
  },
);
