import { screen } from '@testing-library/react-native';

import { openJournalTab, writeEntry } from '../journalActions';
import { renderApp } from '../renderApp';
import { searchJournal } from '../searchActions';
import { press } from '../userActions';

let device;

beforeEach(async () => {
  ({ device } = await renderApp());
  await writeEntry('Soup from a neighbour.', ['gratitude']);
});

test('a search for "gratitude" finds the entry with that tag', async () => {
  await searchJournal(device, 'gratitude');

  expect(screen.getByText('Soup from a neighbour.')).toBeOnTheScreen();
});

test('deleting the tag leaves the entry untagged', async () => {
  await openJournalTab();
  await press('Tags');
  await press('Edit “gratitude”');
  await press(/^Delete tag/);
  await press('Delete');
  await press('Back');

  expect(screen.getByText('Soup from a neighbour.')).toBeOnTheScreen();
  expect(screen.queryByText('gratitude')).toBeNull();
});
