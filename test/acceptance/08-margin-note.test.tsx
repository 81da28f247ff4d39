import { screen } from '@testing-library/react-native';

import { highlightFirstParagraph, NOTE_LABEL } from '../highlightActions';
import { renderApp } from '../renderApp';
import { searchJournal } from '../searchActions';
import { openReader } from '../trailActions';
import { press, typeText } from '../userActions';

let device;

beforeEach(async () => {
  ({ device } = await renderApp({ progress: { currentNumber: 12 } }));
  await highlightFirstParagraph();
  await typeText(NOTE_LABEL, 'Try this on the stairs');
  await press('Save');
});

test('the reader shows the highlight made on step 12', async () => {
  await openReader(12);

  expect(screen.getByTestId('highlight-yellow')).toBeOnTheScreen();
});

test('search finds the margin note', async () => {
  await searchJournal(device, 'stairs');

  expect(screen.getByLabelText('Step 12, 8 Mar 2027, Try this on the stairs')).toBeOnTheScreen();
});
