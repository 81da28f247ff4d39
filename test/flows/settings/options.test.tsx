import { screen } from '@testing-library/react-native';

import { savePracticeSession } from '../../../src/database/practiceSessions';
import { buildSession } from '../../fixtures/records';
import { renderApp } from '../../renderApp';
import { openSettingsRow } from '../../settingsActions';
import { press } from '../../userActions';

const READING_PATTERN = /^A woman gets on a bus/;

async function chooseSetting(rowName, optionName) {
  await openSettingsRow(rowName);
  await press(optionName, 'radio');
}

test('the ring follows the day start hour', async () => {
  await renderApp({
    time: '2027-03-09T00:30',
    seed: (sql) => savePracticeSession(sql, buildSession({ localDate: '2027-03-08' })),
  });
  await chooseSetting(/^My day starts at/, '04:00');
  await press('Back');

  expect(screen.getByLabelText('5 of 15 minutes today')).toBeOnTheScreen();
});

test('the dark theme overrides the light theme of the phone', async () => {
  await renderApp({ progress: { currentNumber: 1 } });
  await chooseSetting(/^Theme/, 'Dark');
  await press('Back');

  expect(screen.getByText(READING_PATTERN)).toHaveStyle({ color: '#F5F5F5' });
});

test('the reading size enlarges the step text', async () => {
  await renderApp({ progress: { currentNumber: 1 } });
  await chooseSetting(/^Reading size/, 'Extra large');
  await press('Close');
  await press('Back');

  expect(screen.getByText(READING_PATTERN)).toHaveStyle({ fontSize: 24 });
});
