import fs from 'node:fs';

import { screen } from '@testing-library/react-native';

import { buildDayOneEntry, buildDayOneJson, buildZip } from '../../fixtures/dayOne';
import { seedEntry } from '../../fixtures/records';
import { readTable, setFileToPick } from '../../testDevice';
import { press } from '../../userActions';

import { chooseFile, importEntries, openImport } from './importActions';

test('an entry keeps its formatting and punctuation, and has a source id but no step', async () => {
  const { device } = await openImport();
  await importEntries(device, [buildDayOneEntry({ uuid: 'A1', text: '**Rain** \\(again\\)\\.' })]);

  expect(screen.getByText('1 entry added')).toBeOnTheScreen();
  expect(await readTable(device, 'journalEntry')).toMatchObject([
    {
      bodyHtml: '<p><strong>Rain</strong> (again).</p>',
      createdAt: Date.parse('2024-05-04T08:15:00Z'),
      importSourceId: 'dayone:A1',
      series: null,
      stepNumber: null,
    },
  ]);
});

test('an entry made at 2024-03-01T02:00Z in America/Los_Angeles imports as 29 February', async () => {
  const { device } = await openImport();
  await importEntries(device, [
    buildDayOneEntry({ creationDate: '2024-03-01T02:00Z', timeZone: 'America/Los_Angeles' }),
  ]);

  expect(await readTable(device, 'journalEntry')).toMatchObject([{ localDate: '2024-02-29' }]);
});

test('an entry without a time zone takes that of the phone', async () => {
  const { device } = await openImport();
  await importEntries(device, [
    buildDayOneEntry({ creationDate: '2024-06-30T23:30:00Z', timeZone: undefined }),
  ]);

  expect(await readTable(device, 'journalEntry')).toMatchObject([{ localDate: '2024-07-01' }]);
});

test('a tag joins the existing tag of that name, ignoring case', async () => {
  const { device } = await openImport({ seed: (sql) => seedEntry(sql, {}, ['garden']) });
  await importEntries(device, [buildDayOneEntry({ tags: ['Garden', 'GARDEN'] })]);

  expect(await readTable(device, 'tag')).toMatchObject([{ name: 'garden' }]);
  expect(await readTable(device, 'entryTag')).toHaveLength(2);
});

test('a tag of more than 40 characters is shortened, as the preview says', async () => {
  const { device } = await openImport();
  await chooseFile(device, buildDayOneJson([buildDayOneEntry({ tags: ['🌱'.repeat(41)] })]));
  expect(screen.getByText('Long tags are shortened to 40 characters.')).toBeOnTheScreen();
  await press('Add 1 entry');

  expect(await readTable(device, 'tag')).toMatchObject([{ name: '🌱'.repeat(40) }]);
});

test('a byte-order mark is accepted', async () => {
  const { device } = await openImport();
  await chooseFile(device, `\uFEFF${buildDayOneJson([buildDayOneEntry()])}`);

  expect(screen.getByLabelText('Entries, 1')).toBeOnTheScreen();
});

test('a zip yields every journal, whatever photos and macOS metadata it holds', async () => {
  const { device } = await openImport();
  const zip = buildZip({
    'Export/Journal.json': buildDayOneJson([buildDayOneEntry()]),
    'Export/Voyages d’été.json': buildDayOneJson([
      buildDayOneEntry({ creationDate: '2019-08-02T10:00:00Z' }),
    ]),
    'Export/photos/0a1b.jpeg': Buffer.alloc(4096, 0xff),
    'Export/.DS_Store': Buffer.alloc(64),
    '__MACOSX/Export/._Journal.json': Buffer.from([0, 5, 22, 7]),
  });
  await chooseFile(device, zip);

  expect(screen.getByText('From 2 Aug 2019 to 4 May 2024')).toBeOnTheScreen();
  expect(screen.getByLabelText('Entries, 2')).toBeOnTheScreen();
});

test('the preview counts what is left out', async () => {
  const { device } = await openImport();
  const entries = [
    buildDayOneEntry({ photos: [{}, {}], audios: [{}] }),
    buildDayOneEntry({ text: undefined }),
    buildDayOneEntry({ text: 'a'.repeat(200_001) }),
    buildDayOneEntry({ creationDate: 'yesterday' }),
    'not an entry',
  ];
  await chooseFile(device, buildDayOneJson(entries));

  expect(screen.getByLabelText('Photos and other attachments, 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Entries without text, 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Entries over 200,000 characters, 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Entries that couldn’t be read, 2')).toBeOnTheScreen();
});

test('more than 200 MB of JSON is refused at once', async () => {
  const { device } = await openImport();
  fs.truncateSync(setFileToPick(device, '{"entries":['), 200_000_001);
  await press('Choose a file');

  expect(screen.getByText(/^This file holds more than 200 MB/)).toBeOnTheScreen();
});

test('another kind of file is refused with a message', async () => {
  const { device } = await openImport();
  await chooseFile(device, 'Date,Text\n2024-05-04,Rain');

  expect(screen.getByText(/isn’t a JSON export from Day One/)).toBeOnTheScreen();
});

test('closing the picker returns to the instructions', async () => {
  await openImport();
  await press('Choose a file');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  expect(screen.queryByText('Nothing was added')).not.toBeOnTheScreen();
});
