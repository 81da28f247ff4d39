import { seedEntry } from '../../fixtures/records';
import { relaunchApp } from '../../renderApp';
import { press } from '../../userActions';

import { exportText, listPlaintextFiles, openExport } from './exportActions';

async function shareTextExport() {
  const { device } = await openExport({ seed: (sql) => seedEntry(sql) });
  await exportText(device);
  return device;
}

test('the shared file stays for the receiving app', async () => {
  const device = await shareTextExport();

  expect(listPlaintextFiles(device)).toEqual(['exports/Daycairn-2027-03-08.txt']);
});

test('the next export deletes the shared file', async () => {
  const device = await shareTextExport();
  await press('PDF', 'radio');
  await press('Export PDF');

  expect(listPlaintextFiles(device)).toEqual(['exports/Daycairn-2027-03-08.pdf']);
});

test('a cold start deletes the shared file and the print cache', async () => {
  const device = await shareTextExport();
  await device.files.writeText(`${device.printing.outputDirectory}/interrupted.pdf`, 'Plaintext');
  await relaunchApp(device);

  expect(listPlaintextFiles(device)).toEqual([]);
});
