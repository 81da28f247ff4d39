import { fireEvent, screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../../src/constants/time';
import { saveHighlight } from '../../../src/database/highlights';
import { buildHighlight } from '../../fixtures/records';
import { highlightFirstParagraph, NOTE_LABEL } from '../../highlightActions';
import { killApp, renderApp } from '../../renderApp';
import { injectSqlFault } from '../../sqlFaults';
import { moveToTimeZone, readTable } from '../../testDevice';
import {
  advanceTime,
  backgroundAppFor,
  flushUpdates,
  press,
  setAppStatus,
  typeText,
} from '../../userActions';

function renderFirstStep(highlights = [], options = {}) {
  return renderApp({
    progress: { currentNumber: 1 },
    async seed(sql) {
      for (const fields of highlights) await saveHighlight(sql, buildHighlight(fields));
    },
    ...options,
  });
}

test('a long press highlights the whole paragraph', async () => {
  await renderFirstStep();
  await highlightFirstParagraph();
  await press('Close');

  expect(screen.getByTestId('highlight-yellow')).toHaveTextContent(/^A woman .* her hands\.$/);
});

test('an accessibility action highlights a paragraph', async () => {
  const { device } = await renderFirstStep();
  await flushUpdates(() =>
    fireEvent(screen.getAllByTestId('paragraph')[0], 'accessibilityAction', {
      nativeEvent: { actionName: 'highlight' },
    }),
  );

  expect(await readTable(device, 'highlight')).toMatchObject([{ start: 0 }]);
});

test('taps on two words narrow the highlight to the passage between them', async () => {
  await renderFirstStep();
  await highlightFirstParagraph();
  fireEvent.press(screen.getByText('shopping.'));
  fireEvent.press(screen.getByText('two'));
  await press('Blue', 'radio');
  await press('Save');

  expect(screen.getByTestId('highlight-blue')).toHaveTextContent('two heavy bags of shopping.');
});

test('closing the sheet keeps the typed note', async () => {
  const { device } = await renderFirstStep();
  await highlightFirstParagraph();
  await typeText(NOTE_LABEL, 'Me too');
  await press('Close');

  expect(await readTable(device, 'highlight')).toMatchObject([{ note: 'Me too' }]);
});

test('a note survives a kill in the background', async () => {
  const { device } = await renderFirstStep();
  await highlightFirstParagraph();
  await typeText(NOTE_LABEL, 'Me too');
  await setAppStatus(device, 'background');
  await killApp(device);

  expect(await readTable(device, 'highlight')).toMatchObject([{ note: 'Me too' }]);
});

test('the reload after a time-zone change waits until the open note is saved', async () => {
  const { device } = await renderFirstStep();
  await highlightFirstParagraph();
  await typeText(NOTE_LABEL, 'Me too');
  moveToTimeZone(device, 'Europe/Paris');
  await advanceTime(device, MS_PER_MINUTE);
  expect(device.lifecycle.reloadCount).toBe(0);

  await press('Save');
  await advanceTime(device, 1000);
  expect(device.lifecycle.reloadCount).toBe(1);
});

test('a failed save keeps the sheet open with its text', async () => {
  const { device } = await renderFirstStep();
  await highlightFirstParagraph();
  await typeText(NOTE_LABEL, 'Me too');
  injectSqlFault(device);
  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Me too');
});

test('a note of 10,001 characters is refused and the earlier text kept', async () => {
  await renderFirstStep([{ note: 'Short' }]);
  await press('Margin note');
  await typeText(NOTE_LABEL, 'a'.repeat(10_001));

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 10,000 characters/);
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Short');
});

test('a stored note of over 10,000 characters can be shortened', async () => {
  const { device } = await renderFirstStep([{ note: 'a'.repeat(12_000) }]);
  await press('Margin note');
  await typeText(NOTE_LABEL, 'a'.repeat(11_000));
  await press('Save');

  expect(await readTable(device, 'highlight')).toMatchObject([{ note: 'a'.repeat(11_000) }]);
});

test('an overlapping highlight keeps both notes', async () => {
  await renderFirstStep([{ note: 'Inner' }]);
  await highlightFirstParagraph();
  await typeText(NOTE_LABEL, 'Outer');
  await press('Save');

  expect(screen.getAllByRole('button', { name: 'Margin note' })).toHaveLength(2);
});

test('an edited note stays deleted', async () => {
  const { device } = await renderFirstStep([{ note: 'Old' }]);
  await press('Margin note');
  await typeText(NOTE_LABEL, 'New');
  await press('Delete');
  await press('Delete');

  expect(await readTable(device, 'highlight')).toEqual([]);
});

test('the same words stay highlighted after a sentence is added before them', async () => {
  await renderFirstStep([{ start: 0, end: 16, quotedText: 'She finds a seat' }]);

  expect(screen.getByTestId('highlight-yellow')).toHaveTextContent('She finds a seat');
});

test('a note whose passage is gone is listed under the step', async () => {
  await renderFirstStep([{ quotedText: 'A removed sentence.', note: 'Still mine' }]);

  expect(screen.getByLabelText('Step 1, A removed sentence., Still mine')).toBeOnTheScreen();
});

test('a highlight in another language is hidden', async () => {
  await renderFirstStep([{ language: 'de', note: 'Ja' }]);

  expect(screen.queryByTestId('highlight-yellow')).toBeNull();
});

test('while locked, a highlight is visible and its note is not', async () => {
  const { device } = await renderFirstStep([{ note: 'Secret' }], { lockOn: true });
  device.authenticator.isAccepting = false;
  await press('Margin note');

  expect(screen.getByTestId('highlight-yellow')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Secret')).toBeNull();
});

test('unlocking from a margin note opens it', async () => {
  await renderFirstStep([{ note: 'Secret' }], { lockOn: true });
  await press('Margin note');

  expect(screen.getByDisplayValue('Secret')).toBeOnTheScreen();
});

test('a note that cannot be saved survives a relock', async () => {
  const { device } = await renderFirstStep([{ note: 'Old' }], { lockOn: true });
  await press('Margin note');
  await typeText(NOTE_LABEL, 'New');
  injectSqlFault(device, { sqlFragment: 'INSERT INTO highlight' });
  await backgroundAppFor(device, MS_PER_MINUTE);
  expect(screen.queryByDisplayValue('New')).toBeNull();
  await press('Margin note');

  expect(screen.getByDisplayValue('New')).toBeOnTheScreen();
});

test('an open note keeps its step past midnight', async () => {
  const { device } = await renderFirstStep([{ note: 'Old' }], { time: '2027-03-08T23:59' });
  await press('Mark done');
  await press('Margin note');
  await advanceTime(device, MS_PER_MINUTE);
  expect(screen.getByDisplayValue('Old')).toBeOnTheScreen();
  await press('Close');

  expect(screen.getByText('STEP 2 · VALLEY MEADOW')).toBeOnTheScreen();
});
