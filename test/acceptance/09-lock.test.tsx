import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MS_PER_MINUTE } from '../../src/constants/time';
import { seedPrivateJournal } from '../fixtures/privateJournal';
import { openJournalTab } from '../journalActions';
import { isSentinelRendered } from '../privacyActions';
import { renderApp } from '../renderApp';
import { backgroundAppFor, press } from '../userActions';

test('after 2 minutes in the background the journal prompts, and cancelling keeps it hidden', async () => {
  const { device } = await renderApp({ seed: seedPrivateJournal });
  device.authenticator.statusDuringPrompt = Platform.OS === 'ios' ? 'inactive' : 'background';
  await press('Settings');
  await press('Journal lock', 'switch');
  await press('Back');
  await openJournalTab();
  expect(isSentinelRendered()).toBe(true);
  expect(device.authenticator.promptCount).toBe(1);

  device.authenticator.isAccepting = false;
  await backgroundAppFor(device, 2 * MS_PER_MINUTE);
  expect(device.authenticator.promptCount).toBe(2);
  expect(screen.getByText('Your journal is locked')).toBeOnTheScreen();
  expect(isSentinelRendered()).toBe(false);

  device.authenticator.isAccepting = true;
  await press('Unlock');
  expect(isSentinelRendered()).toBe(true);
});
