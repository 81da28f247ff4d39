import { screen, within } from '@testing-library/react-native';

import { MS_PER_DAY, MS_PER_MINUTE } from '../../../src/constants/time';
import type { SqlConnection } from '../../../src/types/services/storage';
import { seedEntry } from '../../fixtures/records';
import {
  deleteOpenEntry,
  openEntry,
  openJournalMenuItem,
  openJournalTab,
  readEntries,
} from '../../journalActions';
import { relaunchApp, renderApp } from '../../renderApp';
import { advanceTime, backgroundAppFor, pickDateTime, press, typeText } from '../../userActions';
import { listBookSections, printBook } from '../export/exportActions';

describe('changing the date of an entry', () => {
  async function openDatePicker() {
    const app = await renderApp({ seed: (sql) => seedEntry(sql, { localDate: '2027-03-01' }) });
    await openEntry(/A quiet walk/);
    await press(/^Change date/);
    return app;
  }

  async function moveEntryToFebruary() {
    const app = await openDatePicker();
    await pickDateTime('2027-02-28T00:00');
    await press('Back');
    return app;
  }

  test('moves it in the list', async () => {
    await moveEntryToFebruary();

    expect(screen.getByText('FEBRUARY 2027')).toBeOnTheScreen();
    expect(screen.queryByText('MARCH 2027')).toBeNull();
  });

  test('moves it in the calendar', async () => {
    await moveEntryToFebruary();
    await press('Year', 'tab');

    expect(screen.getByRole('button', { name: /^February.*written: 1/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^March.*written: 0/ })).toBeOnTheScreen();
  });

  test('moves it in the book', async () => {
    const { device } = await moveEntryToFebruary();
    await press('Export');

    expect(listBookSections(await printBook(device)).slice(1)).toEqual([
      ['Chapter 1', 'February', '2027', 'Sunday 28 February', 'A quiet walk before sunrise.'],
    ]);
  });

  test('keeps its time of day', async () => {
    const { device } = await moveEntryToFebruary();

    expect(await readEntries(device)).toMatchObject([
      { localDate: '2027-02-28', createdAt: new Date('2027-02-28T07:30').getTime() },
    ]);
  });

  test('offers no date after today', async () => {
    await openDatePicker();

    expect(screen.getByTestId('date-time-picker')).toHaveProp(
      'maximumDate',
      new Date('2027-03-08T00:00'),
    );
  });
});

describe('Recently deleted', () => {
  async function deleteOnlyEntry(lockOn = false) {
    const app = await renderApp({ lockOn, seed: (sql) => seedEntry(sql, {}, ['gratitude']) });
    await openEntry(/A quiet walk/);
    await deleteOpenEntry();
    return app;
  }

  test('takes the entry out of the journal', async () => {
    await deleteOnlyEntry();

    expect(screen.getByText('Nothing written yet')).toBeOnTheScreen();
  });

  test('shows the days that are left', async () => {
    const { device } = await deleteOnlyEntry();
    await backgroundAppFor(device, 29 * MS_PER_DAY);
    await openJournalMenuItem('Recently deleted');

    expect(screen.getByText('1 day left')).toBeOnTheScreen();
  });

  test('restores an entry with its tags', async () => {
    await deleteOnlyEntry();
    await openJournalMenuItem('Recently deleted');
    await press(/A quiet walk/);
    await press('Restore');
    await press('Back');
    await press('gratitude', 'radio');

    expect(screen.getByRole('button', { name: /A quiet walk.*gratitude$/ })).toBeOnTheScreen();
  });

  test('restores an entry to the search results', async () => {
    const { device } = await deleteOnlyEntry();
    // Lets the search index process the deletion.
    await advanceTime(device, 5000);
    await openJournalMenuItem('Recently deleted');
    await press(/A quiet walk/);
    await press('Restore');
    await press('Back');
    await press(/^Search/);
    await typeText(/^Search/, 'sunrise');
    await advanceTime(device, 1000);

    expect(screen.getByText('sunrise')).toBeOnTheScreen();
  });

  test('erases one entry after a confirmation', async () => {
    const { device } = await deleteOnlyEntry();
    await openJournalMenuItem('Recently deleted');
    await press(/A quiet walk/);
    await press('Erase now');
    expect(await readEntries(device)).toHaveLength(1);

    await press('Erase now');
    expect(await readEntries(device)).toEqual([]);
  });

  test('erases all deleted entries and no others', async () => {
    const { device } = await renderApp({
      async seed(sql) {
        await seedEntry(sql, { id: 'listed' });
        await seedEntry(sql, { deletedAt: new Date('2027-03-07T09:00').getTime() });
      },
    });
    await openJournalMenuItem('Recently deleted');
    await press('Erase all');
    await press('Erase all');

    expect(await readEntries(device)).toMatchObject([{ id: 'listed' }]);
  });

  test('erases an entry at the first launch after 30 days', async () => {
    const { device } = await deleteOnlyEntry();
    await relaunchApp(device, '2027-04-07T10:00');

    expect(await readEntries(device)).toEqual([]);
  });

  test('erases an entry after 30 days in the background', async () => {
    const { device } = await deleteOnlyEntry();
    await backgroundAppFor(device, 30 * MS_PER_DAY);

    expect(await readEntries(device)).toEqual([]);
  });

  test('is behind the lock', async () => {
    const { device } = await deleteOnlyEntry(true);
    await openJournalMenuItem('Recently deleted');
    await press(/A quiet walk/);
    device.authenticator.isAccepting = false;
    await backgroundAppFor(device, 2 * MS_PER_MINUTE);

    expect(screen.queryByText(/A quiet walk/, { includeHiddenElements: true })).toBeNull();
  });
});

describe('On this day', () => {
  async function seedEarlierYears(sql: SqlConnection) {
    await seedEntry(sql, { localDate: '2025-03-08', bodyHtml: '<p>Frost</p>' });
    await seedEntry(sql, { localDate: '2026-03-08', bodyHtml: '<p>Thaw</p>' });
  }

  const getPanel = () => within(screen.getByTestId('on-this-day'));

  test('shows the latest entry of an earlier year', async () => {
    await renderApp({ seed: seedEarlierYears });
    await openJournalTab();

    expect(getPanel().getByRole('heading')).toHaveTextContent('ON THIS DAY IN 2026');
    expect(getPanel().getByText('Thaw')).toBeOnTheScreen();
  });

  test('shows older entries on request', async () => {
    await renderApp({ seed: seedEarlierYears });
    await openJournalTab();
    await press('Show more');

    expect(getPanel().getByText('Frost')).toBeOnTheScreen();
  });

  test('is absent on the next day', async () => {
    const { device } = await renderApp({ seed: seedEarlierYears });
    await openJournalTab();
    await backgroundAppFor(device, MS_PER_DAY);

    expect(screen.queryByTestId('on-this-day')).toBeNull();
  });

  test('is behind the lock', async () => {
    const { device } = await renderApp({ seed: seedEarlierYears, lockOn: true });
    device.authenticator.isAccepting = false;
    await openJournalTab();

    expect(screen.getByText('Your journal is locked')).toBeOnTheScreen();
    expect(screen.queryByText('Thaw')).toBeNull();
  });
});
