import { writeFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { saveHighlight } from '../../../src/database/highlights';
import { buildHighlight, seedEntry } from '../../fixtures/records';
import { getEditorText, readEntries, writeEntry } from '../../journalActions';
import { killApp, launchApp, renderApp } from '../../renderApp';
import { searchJournal } from '../../searchActions';
import { injectSqlFault } from '../../sqlFaults';
import { advanceTime, press } from '../../userActions';

test('a result opens its entry', async () => {
  const { device } = await renderApp({ seed: seedEntry });
  await searchJournal(device, 'sunrise');
  await press(/A quiet walk/);

  expect(getEditorText()).toBe('A quiet walk before sunrise.');
});

test("a note's result opens the step in the note's language", async () => {
  const highlight = buildHighlight({ language: 'hi', note: 'heavy bags' });
  const { device } = await renderApp({ seed: (sql) => saveHighlight(sql, highlight) });
  await searchJournal(device, 'bags');
  await press(/heavy bags/);

  expect(screen.getAllByTestId('paragraph')[0]).toHaveTextContent(/बस/);
});

test('a matched tag filters the journal', async () => {
  const { device } = await renderApp({ seed: (sql) => seedEntry(sql, {}, ['mornings']) });
  await searchJournal(device, 'morn');
  await press('mornings · 1 entry');

  expect(screen.getByRole('radio', { name: 'mornings' })).toBeChecked();
});

test('"Show more" adds the next page', async () => {
  const { device } = await renderApp({
    async seed(sql) {
      for (let count = 0; count < 20; count += 1) await seedEntry(sql);
    },
  });
  await searchJournal(device, 'quiet');
  expect(screen.getByText('ENTRIES · 8+')).toBeOnTheScreen();
  await press('Show more');

  expect(screen.getByText('ENTRIES · 20')).toBeOnTheScreen();
});

test('a query without matches says so', async () => {
  const { device } = await renderApp({ seed: seedEntry });
  await searchJournal(device, 'xylophone');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('a query of 201 characters is refused', async () => {
  const { device } = await renderApp({ seed: seedEntry });
  await searchJournal(device, 'a'.repeat(201));

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 200 characters/);
});

test('a failing index does not fail a save', async () => {
  const { device } = await renderApp();
  injectSqlFault(device, { pathFragment: 'index.db' });
  await writeEntry('A heron');
  await advanceTime(device, 5000);

  expect(await readEntries(device)).toMatchObject([{ bodyHtml: '<p>A heron</p>' }]);
});

test('a failing index is reported by a search', async () => {
  const { device } = await renderApp({ seed: seedEntry });
  injectSqlFault(device, { pathFragment: 'index.db' });
  await searchJournal(device, 'quiet');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

test('an entry written while the index is damaged is found', async () => {
  const { device } = await renderApp();
  await advanceTime(device, 5000);
  await killApp(device);
  writeFileSync(`${device.files.cacheDirectory}/search/index.db`, 'damaged'.repeat(1000));
  await launchApp(device);
  await writeEntry('A heron');
  await searchJournal(device, 'heron');

  expect(screen.getByText('ENTRIES · 1')).toBeOnTheScreen();
});
