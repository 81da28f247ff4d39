import { fireEvent, screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../../src/constants/time';
import type { FakeDevice } from '../../fakes/device';
import { buildDayOneEntry, buildDayOneJson } from '../../fixtures/dayOne';
import { createTestDevice, readTable, setFileToPick } from '../../testDevice';
import { advanceTime, backgroundAppFor, press } from '../../userActions';

import { chooseFile, importEntries, openImport } from './importActions';

const buildEntries = (length: number) =>
  Array.from({ length }, () => buildDayOneEntry({ tags: ['garden'] }));

function runBeforeSecondBatch(device: FakeDevice, action: () => void) {
  let batchCount = 0;
  device.sqlite.beforeStatement = (source) => {
    if (!source.startsWith('INSERT INTO journalEntry')) return;
    batchCount += 1;
    if (batchCount === 2) action();
  };
}

function throwDiskFull() {
  throw new Error('database or disk is full');
}

test('the preview adds nothing', async () => {
  const { device } = await openImport();
  await chooseFile(device, buildDayOneJson(buildEntries(2)));

  expect(await readTable(device, 'journalEntry')).toEqual([]);
});

test('the preview puts no writing in the store', async () => {
  const { device, store } = await openImport();
  await chooseFile(device, buildDayOneJson(buildEntries(1)));

  expect(JSON.stringify(store.getState())).not.toMatch(/allotment|garden/);
});

test('a second import of the same file has nothing to add', async () => {
  const { device } = await openImport();
  const entries = buildEntries(2);
  await importEntries(device, entries);
  await press('Back');
  await press('Import from Day One');
  await chooseFile(device, buildDayOneJson(entries));

  expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
  expect(screen.getByLabelText('Entries already imported, 2')).toBeOnTheScreen();
});

test('the confirmation leads to the journal, which lists the imported entry', async () => {
  const { device } = await openImport();
  await importEntries(device, buildEntries(1));
  await press('Open journal');

  expect(screen.getByText('Rain on the allotment.')).toBeOnTheScreen();
});

test('progress on the trail is untouched', async () => {
  const { device } = await openImport();
  const progressBefore = await readTable(device, 'progress');
  await importEntries(device, buildEntries(2));

  expect(await readTable(device, 'progress')).toEqual(progressBefore);
  expect(await readTable(device, 'stepDone')).toEqual([]);
});

test('a failure after the first batch adds no entry and no tag', async () => {
  const { device } = await openImport();
  runBeforeSecondBatch(device, throwDiskFull);
  await importEntries(device, buildEntries(450));

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(await readTable(device, 'journalEntry')).toEqual([]);
  expect(await readTable(device, 'tag')).toEqual([]);
});

test('a failed import can be repeated without choosing the file again', async () => {
  const { device } = await openImport();
  runBeforeSecondBatch(device, throwDiskFull);
  await importEntries(device, buildEntries(450));
  await press('Add 450 entries');

  expect(await readTable(device, 'entryTag')).toHaveLength(450);
});

test('cancelling after the first batch adds nothing', async () => {
  const { device } = await openImport();
  runBeforeSecondBatch(device, () =>
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
  );
  await importEntries(device, buildEntries(450));

  expect(screen.getByRole('button', { name: 'Add 450 entries' })).toBeEnabled();
  expect(await readTable(device, 'journalEntry')).toEqual([]);
});

test('reading a long file can be cancelled', async () => {
  const { device } = await openImport();
  setFileToPick(device, buildDayOneJson(buildEntries(2000)));
  await press('Choose a file');
  await press('Cancel');
  await advanceTime(device, 100);

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  expect(screen.queryByText('Nothing was added')).not.toBeOnTheScreen();
});

test('the preview outlasts a lock', async () => {
  const { device } = await openImport({ lockOn: true });
  await chooseFile(device, buildDayOneJson(buildEntries(2)));
  await backgroundAppFor(device, 2 * MS_PER_MINUTE);

  expect(device.authenticator.promptCount).toBe(2);
  expect(screen.getByRole('button', { name: 'Add 2 entries' })).toBeEnabled();
});

test('a locked journal offers no import', async () => {
  const device = createTestDevice();
  device.authenticator.isAccepting = false;
  await openImport({ device, lockOn: true });

  expect(device.authenticator.promptCount).toBe(1);
  expect(screen.queryByText('Choose a file')).not.toBeOnTheScreen();
});
