import { screen } from '@testing-library/react-native';

import { saveEntry } from '../../../src/database/entries';
import { saveHighlight } from '../../../src/database/highlights';
import type { SqlConnection } from '../../../src/types/services/storage';
import { buildEntry, buildHighlight, seedEntry } from '../../fixtures/records';
import { createTestDevice, runInJournal } from '../../testDevice';
import { pickDateTime, press } from '../../userActions';

import {
  exportText,
  getSharedText,
  listBookSections,
  openExport,
  printBook,
} from './exportActions';

async function seed(sql: SqlConnection) {
  await seedEntry(sql, { localDate: '2027-03-01', bodyHtml: '<p>Crocus</p>' }, ['garden']);
  await seedEntry(sql, { localDate: '2027-01-11', bodyHtml: '<p>Frost</p>' }, ['garden']);
  await seedEntry(sql, { localDate: '2027-02-14', bodyHtml: '<p>Letter</p>' }, ['family']);
  await seedEntry(sql, { bodyHtml: '<p>Deleted</p>', deletedAt: Date.parse('2027-03-08') }, [
    'garden',
  ]);
  await saveHighlight(sql, buildHighlight({ localDate: '2027-01-20', note: 'Commute' }));
  await saveHighlight(sql, buildHighlight({ note: null }));
}

const listSeededWords = (text: string) => text.match(/Crocus|Frost|Letter|Deleted|Commute/g);

async function pickDate(rowTitle: 'From' | 'To', date: string) {
  await press(new RegExp(`^${rowTitle},`));
  await pickDateTime(`${date}T12:00`);
}

describe('scope', () => {
  test('all counts entries and margin notes, but no deleted entry or plain highlight', async () => {
    await openExport({ seed });

    expect(screen.getByText('3 entries · 1 margin note')).toBeOnTheScreen();
  });

  test('entries and margin notes run oldest first', async () => {
    const { device } = await openExport({ seed });

    expect(listSeededWords(await exportText(device))).toEqual([
      'Frost',
      'Commute',
      'Letter',
      'Crocus',
    ]);
  });

  test('margin notes can be switched off', async () => {
    const { device } = await openExport({ seed });
    await press('Margin notes', 'switch');

    expect(listSeededWords(await exportText(device))).toEqual(['Frost', 'Letter', 'Crocus']);
  });

  test('the date range starts as the oldest writing to today', async () => {
    await openExport({ seed });
    await press('Date range', 'radio');

    expect(screen.getByLabelText('From, 11 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('To, 8 Mar 2027')).toBeOnTheScreen();
  });

  test('a date range includes both ends', async () => {
    const { device } = await openExport({ seed });
    await press('Date range', 'radio');
    await pickDate('From', '2027-01-20');
    await pickDate('To', '2027-02-14');

    expect(screen.getByText('1 entry · 1 margin note')).toBeOnTheScreen();
    expect(listSeededWords(await exportText(device))).toEqual(['Commute', 'Letter']);
  });

  test('an end date before the start date moves the start date', async () => {
    await openExport({ seed });
    await press('Date range', 'radio');
    await pickDate('To', '2026-12-25');

    expect(screen.getByLabelText('From, 25 Dec 2026')).toBeOnTheScreen();
  });

  test('a tag selects only its entries', async () => {
    const { device } = await openExport({ seed });
    await press('Tag', 'radio');
    await press('family', 'radio');

    expect(screen.getByText('1 entry tagged “family”')).toBeOnTheScreen();
    expect(listSeededWords(await exportText(device))).toEqual(['Letter']);
  });

  test('tags after the twelfth appear on request', async () => {
    await openExport({ seed: (sql) => seedEntry(sql, {}, [...'abcdefghijklm']) });
    await press('Tag', 'radio');
    expect(screen.queryByText('m')).not.toBeOnTheScreen();
    await press('More tags');

    expect(screen.getByText('m')).toBeOnTheScreen();
  });

  test('a failed count can be retried', async () => {
    const { device } = await openExport({ seed });
    jest.spyOn(device.sqlite, 'beforeStatement').mockImplementationOnce(() => {
      throw new Error('disk I/O error');
    });
    await press('Margin notes', 'switch');
    await press('Try again');

    expect(screen.getByText('3 entries')).toBeOnTheScreen();
  });

  test('an empty date range disables the export', async () => {
    await openExport({ seed });
    await press('Date range', 'radio');
    await pickDate('From', '2027-03-02');

    expect(screen.getByText('No entries here')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  });

  test('the tag scope of a journal without tags disables the export', async () => {
    await openExport({ seed: (sql) => seedEntry(sql) });
    await press('Tag', 'radio');

    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  });
});

describe('plain text', () => {
  test('an entry has its date, step and tags', async () => {
    const { device } = await openExport({
      seed: (sql) => seedEntry(sql, { stepNumber: 40 }, ['walks', 'dawn']),
    });

    expect(await exportText(device)).toMatch(
      /Monday,? 8 March 2027\nStep 40 · .+\n\nA quiet walk before sunrise\.\n\nTags: dawn, walks\n$/,
    );
  });

  test('a margin note follows its passage', async () => {
    const { device } = await openExport({ seed });

    expect(await exportText(device)).toContain('> A woman gets on a bus\n\nCommute');
  });
});

describe('PDF', () => {
  test.each([
    ['GB', 'size: 595pt 842pt'],
    ['US', 'size: 612pt 792pt'],
  ])('region %s has the page rule "%s"', async (regionCode, expectedRule) => {
    const device = createTestDevice();
    device.locale.deviceLocale.regionCode = regionCode;
    await openExport({ device, seed });
    await press('Export PDF');

    expect(getSharedText(device)).toContain(expectedRule);
  });

  test('has no page rule when the print service adds the margins', async () => {
    const { device } = await openExport({ seed });
    device.printing.supportsPageRule = false;
    await press('Export PDF');

    expect(getSharedText(device)).not.toContain('@page');
  });

  test('markup typed in an entry, a passage, a note or a tag is escaped', async () => {
    const { device } = await openExport({
      async seed(sql) {
        await seedEntry(sql, { bodyHtml: '<p>&lt;u&gt;entry</p>' }, ['<u>tag']);
        const note = { localDate: '2027-03-09', quotedText: '<u>passage', note: '<u>note' };
        await saveHighlight(sql, buildHighlight(note));
      },
    });
    await press('Export PDF');

    const escapedWords = getSharedText(device).match(/(?<=&lt;u&gt;)\w+/g);
    expect(escapedWords).toEqual(['entry', 'tag', 'passage', 'note']);
  });
});

describe('book', () => {
  test('the same month of two years makes two chapters', async () => {
    const { device } = await openExport({
      async seed(sql) {
        await seedEntry(sql, { localDate: '2026-03-05' });
        await seedEntry(sql, { localDate: '2027-03-05' });
      },
    });
    const sections = listBookSections(await printBook(device));

    expect(sections.map((texts) => texts.slice(0, 3))).toEqual([
      ['My Journal', 'March 2026 to March 2027', '2 entries'],
      ['Chapter 1', 'March', '2026'],
      ['Chapter 2', 'March', '2027'],
    ]);
  });

  test('a chapter names the steps of each series', async () => {
    const { device } = await openExport({
      async seed(sql) {
        await seedEntry(sql, { stepNumber: 365 });
        await seedEntry(sql, { stepNumber: 360 });
        await seedEntry(sql, { series: 'continuation', stepNumber: 2 });
      },
    });

    expect(await printBook(device)).toContain('2027 · Steps 360–365 · Continuation 2');
  });

  test('an entry moved from 1 March to 28 February is in the February chapter', async () => {
    const entry = buildEntry({ localDate: '2027-03-01', bodyHtml: '<p>Thaw</p>' });
    const { device } = await openExport({ seed: (sql) => saveEntry(sql, entry) });
    await runInJournal(device, (sql) => saveEntry(sql, { ...entry, localDate: '2027-02-28' }));

    expect(listBookSections(await printBook(device)).slice(1)).toEqual([
      ['Chapter 1', 'February', '2027', 'Sunday 28 February', 'Thaw'],
    ]);
  });
});
