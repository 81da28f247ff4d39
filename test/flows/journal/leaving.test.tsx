import { fireEvent, screen } from '@testing-library/react-native';

import { seedEntry } from '../../fixtures/records';
import { typeEntryText } from '../../journalActions';
import { renderApp } from '../../renderApp';
import { searchJournal } from '../../searchActions';
import { flushUpdates, press } from '../../userActions';

test('a second tap on Back during the save closes only the editor', async () => {
  const { device } = await renderApp({ seed: seedEntry });
  await searchJournal(device, 'quiet');
  await press(/A quiet walk/);
  await typeEntryText('A quiet evening.');
  const backButton = screen.getByRole('button', { name: 'Back' });
  fireEvent.press(backButton);
  fireEvent.press(backButton);
  await flushUpdates();

  expect(screen.getByDisplayValue('quiet')).toBeOnTheScreen();
});
