import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../../src/constants/time';
import type { SqlConnection } from '../../../src/types/services/storage';
import type { FakeDevice } from '../../fakes/device';
import { seedEntry } from '../../fixtures/records';
import { createTestDevice } from '../../testDevice';
import { advanceTime, backgroundAppFor, flushUpdates, press } from '../../userActions';

import { exportText, listPlaintextFiles, openExport } from './exportActions';

const seed = (sql: SqlConnection) => seedEntry(sql, {}, ['walks']);

/** Starts a PDF export whose rendering lasts until the returned function is called. */
async function startSlowExport(device: FakeDevice) {
  let resolveRendering: () => void;
  device.printing.waitForRenderer = () => new Promise((resolve) => (resolveRendering = resolve));
  await press('Export PDF');
  return () => flushUpdates(() => resolveRendering());
}

test.each([
  ['PDF', 'Export PDF', 'Daycairn-2027-03-08.pdf', 'application/pdf'],
  ['Plain text', 'Export text', 'Daycairn-2027-03-08.txt', 'text/plain'],
  ['Book', 'Share PDF', 'Daycairn-2027-03-08.pdf', 'application/pdf'],
])('%s goes to the share sheet', async (format, action, fileName, mimeType) => {
  const { device } = await openExport({ seed });
  await press(format, 'radio');
  await press(action);

  expect(device.files.sharedFiles).toMatchObject([
    { path: expect.stringContaining(fileName), mimeType },
  ]);
});

test('no plaintext file is left after leaving the screen', async () => {
  const { device } = await openExport({ seed });
  await exportText(device);
  await press('Back');

  expect(listPlaintextFiles(device)).toEqual([]);
});

test('a failed write shows a toast and keeps the choices', async () => {
  const { device } = await openExport({ seed });
  await press('Tag', 'radio');
  await press('Plain text', 'radio');
  device.files.writeError = new Error('EIO');
  await press('Export text');

  expect(screen.getByRole('alert')).toHaveTextContent(/^The file couldn’t be saved/);
  expect(screen.getByText('1 entry tagged “walks”')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export text' })).toBeEnabled();
});

test('a full disk is named as the cause', async () => {
  const { device } = await openExport({ seed });
  device.files.writeError = new Error('ENOSPC');
  await press('Export PDF');

  expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
});

test('a failed rendering leaves no file in the print cache', async () => {
  const { device } = await openExport({ seed });
  device.printing.waitForRenderer = () => Promise.reject(new Error('Rendering failed'));
  await press('Export PDF');

  expect(listPlaintextFiles(device)).toEqual([]);
});

test('a long export shows its progress', async () => {
  const { device } = await openExport({ seed });
  const finishRendering = await startSlowExport(device);
  const percentage = screen.getByLabelText('Preparing your journal…').props['aria-valuenow'];
  await finishRendering();

  expect(percentage).toBe(80);
});

test('a cancelled export shares nothing and leaves no file', async () => {
  const { device } = await openExport({ seed });
  const finishRendering = await startSlowExport(device);
  await press('Cancel');
  await finishRendering();

  expect(device.files.sharedFiles).toEqual([]);
  expect(listPlaintextFiles(device)).toEqual([]);
});

test('a renderer that never finishes times out after five minutes', async () => {
  const { device } = await openExport({ seed });
  await startSlowExport(device);
  await advanceTime(device, 5 * MS_PER_MINUTE);

  expect(screen.getByRole('alert')).toHaveTextContent(/^This is too long for one PDF/);
});

test('the share sheet stays closed when the journal locks during an export', async () => {
  const { device } = await openExport({ seed, lockOn: true });
  const finishRendering = await startSlowExport(device);
  device.authenticator.isAccepting = false;
  await backgroundAppFor(device, 2 * MS_PER_MINUTE);
  await finishRendering();

  expect(device.files.sharedFiles).toEqual([]);
});

test('a locked journal hides the form', async () => {
  const device = createTestDevice();
  device.authenticator.isAccepting = false;
  await openExport({ device, seed, lockOn: true });

  expect(device.authenticator.promptCount).toBe(1);
  expect(screen.queryByText('Export PDF')).not.toBeOnTheScreen();
});

test('Today still updates while a print job is pending', async () => {
  const { device } = await openExport({ seed });
  let closePrintDialog: () => void;
  device.printing.openPrintDialog = () => new Promise((resolve) => (closePrintDialog = resolve));
  await press('Book', 'radio');
  await press('Print book');
  await press('Back');
  await press('Back');
  await press('Mark done');

  expect(screen.getByRole('button', { name: 'Undo “Mark done”' })).toBeOnTheScreen();
  // Releases the export mutex, which all tests of this file share.
  await flushUpdates(closePrintDialog);
});
