import { fireEvent, screen } from '@testing-library/react-native';

import { saveHighlight } from '../../../src/database/highlights';
import type { SqlConnection } from '../../../src/types/services/storage';
import { buildHighlight, seedEntry } from '../../fixtures/records';
import {
  addTag,
  openEntry,
  openJournalTab,
  readEntries,
  typeEntryText,
  writeEntry,
} from '../../journalActions';
import { renderApp } from '../../renderApp';
import { injectSqlFault, removeSqlFault } from '../../sqlFaults';
import { readTable } from '../../testDevice';
import { advanceTime, flushUpdates, press, typeText } from '../../userActions';

const mockOnListRender = jest.fn();

// Wraps every FlashList in a Profiler.
jest.mock('@shopify/flash-list', () => {
  const { Profiler } = require('react');
  const library = jest.requireActual('@shopify/flash-list');
  return {
    ...library,
    FlashList: (props: object) => (
      <Profiler id="list" onRender={mockOnListRender}>
        <library.FlashList {...props} />
      </Profiler>
    ),
  };
});

async function seedEntries(sql: SqlConnection) {
  await seedEntry(sql, { localDate: '2027-02-27', bodyHtml: '<p>Frost</p>' }, ['walking']);
  await seedEntry(sql, { localDate: '2027-03-02', bodyHtml: '<p>Thaw</p>' }, ['walking', 'work']);
  await seedEntry(sql, { localDate: '2027-03-05', bodyHtml: '<p>Buds</p>' });
}

async function openJournal() {
  const app = await renderApp({ seed: seedEntries });
  await openJournalTab();
  return app;
}

async function openTagActions(name: string) {
  const app = await openJournal();
  await press('Tags');
  await press(`Edit “${name}”`);
  return app;
}

function listTexts(pattern = /^(Frost|Thaw|Buds)$/) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}

describe('the list', () => {
  test('shows the newest entry first, under month headings', async () => {
    await openJournal();

    expect(listTexts(/^(\w+ 2027|Frost|Thaw|Buds)$/)).toEqual([
      'MARCH 2027',
      'Buds',
      'Thaw',
      'FEBRUARY 2027',
      'Frost',
    ]);
  });

  test('has no search bar before anything is written', async () => {
    await renderApp();
    await openJournalTab();

    expect(screen.getByText('Nothing written yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Search/ })).toBeNull();
  });

  test('has a search bar when there is only a margin note', async () => {
    await renderApp({ seed: (sql) => saveHighlight(sql, buildHighlight({ note: 'True' })) });
    await openJournalTab();

    expect(screen.getByRole('button', { name: /^Search/ })).toBeOnTheScreen();
  });

  test('shows a new entry, linked to the displayed step', async () => {
    await renderApp();
    await openJournalTab();
    await writeEntry('First light', ['dawn']);

    expect(screen.getByRole('button', { name: /Step 40 .*First light, dawn$/ })).toBeOnTheScreen();
  });

  test('loads the next page at its end', async () => {
    await renderApp({
      async seed(sql) {
        for (let index = 0; index < 25; index += 1) await seedEntry(sql);
      },
    });
    await openJournalTab();
    await flushUpdates(() => fireEvent(screen.getByTestId('entry-list'), 'endReached'));

    // 25 entries and one month heading.
    expect(screen.UNSAFE_getByProps({ testID: 'entry-list' }).props.data).toHaveLength(26);
  });

  test('is filtered by a tag chip', async () => {
    await openJournal();
    await press('walking', 'radio');

    expect(listTexts()).toEqual(['Thaw', 'Frost']);
  });

  test('can be loaded again after a failed read', async () => {
    const { device } = await renderApp({ seed: seedEntries });
    injectSqlFault(device, { sqlFragment: 'excerptHtml', message: 'disk I/O error' });
    await openJournalTab();
    removeSqlFault(device);
    await press('Try again');

    expect(listTexts()).toEqual(['Buds', 'Thaw', 'Frost']);
  });

  test('renders no entry and no tag while locked', async () => {
    const { device } = await renderApp({ seed: seedEntries, lockOn: true });
    device.authenticator.isAccepting = false;
    await openJournalTab();

    expect(screen.getByText('Your journal is locked')).toBeOnTheScreen();
    expect(listTexts(/^(Frost|walking)$/)).toEqual([]);
  });

  test('re-renders when the editor closes, and not during typing or autosaves', async () => {
    const { device } = await openJournal();
    await press(/Buds/);
    await advanceTime(device, 2000);
    mockOnListRender.mockClear();
    for (const text of ['Buds o', 'Buds op', 'Buds open']) {
      await typeEntryText(text);
      await advanceTime(device, 2000);
    }
    expect(mockOnListRender).not.toHaveBeenCalled();

    await press('Back');
    expect(mockOnListRender).toHaveBeenCalled();
    expect(screen.getByText('Buds open')).toBeOnTheScreen();
  });
});

describe('the tag picker', () => {
  async function openTagPicker() {
    const app = await renderApp({ seed: seedEntries });
    await openEntry(/Frost/);
    await press('Add tag');
    return app;
  }

  test('creates a tag', async () => {
    await openTagPicker();
    await typeText('Find or create a tag', ' cold  days ');
    await press('Create “cold days”');
    await press('Done');
    await press('Back');

    expect(screen.getByRole('button', { name: /Frost, cold days, walking$/ })).toBeOnTheScreen();
  });

  test('offers the existing tag for a name in another case', async () => {
    await openTagPicker();
    await typeText('Find or create a tag', 'WORK');

    expect(screen.getByRole('button', { name: 'work, 1 entry' })).toBeOnTheScreen();
    expect(screen.queryByText(/^Create/)).toBeNull();
  });

  test('refuses a name of 41 characters', async () => {
    await openTagPicker();
    await typeText('Find or create a tag', 'a'.repeat(41));
    await press('Done');

    expect(screen.getByText('A tag needs between 1 and 40 characters.')).toBeOnTheScreen();
  });

  test('removes a tag from the entry', async () => {
    await openTagPicker();
    await press('Remove “walking”');
    await press('Done');
    await press('Back');

    expect(screen.getByRole('button', { name: /Frost$/ })).toBeOnTheScreen();
  });

  test('adds a name only once', async () => {
    await openTagPicker();
    await press('Done');
    await addTag('Walking');

    expect(listTexts(/^walking$/i)).toEqual(['walking']);
  });
});

describe('the Tags screen', () => {
  test('filters the journal by the pressed row', async () => {
    await openJournal();
    await press('Tags');
    await press('work, 1 entry');

    expect(listTexts()).toEqual(['Thaw']);
  });

  test('renames a tag', async () => {
    await openTagActions('work');
    await press('Rename');
    await typeText('Tag name', 'Work');
    await press('Save');

    expect(screen.getByRole('button', { name: 'Work, 1 entry' })).toBeOnTheScreen();
  });

  test('offers to merge when the new name is taken', async () => {
    const { device } = await openTagActions('work');
    await press('Rename');
    await typeText('Tag name', 'Walking');
    await press('Save');
    await press('Merge');

    expect(await readTable(device, 'tag')).toMatchObject([{ name: 'walking' }]);
  });

  test('merges a tag into another', async () => {
    await openTagActions('walking');
    await press('Merge into another tag');
    await press('work, 1 entry');
    await press('Merge');

    expect(listTexts(/^(walking|work|\d entr\w+)$/)).toEqual(['work', '2 entries']);
  });

  test('keeps the entries of a deleted tag', async () => {
    const { device } = await openTagActions('walking');
    await press(/^Delete tag/);
    await press('Delete');

    expect(screen.queryByText('walking')).toBeNull();
    expect(await readEntries(device)).toHaveLength(3);
  });

  test('clears the filter when its tag is deleted', async () => {
    await openJournal();
    await press('work', 'radio');
    await press('Tags');
    await press('Edit “work”');
    await press(/^Delete tag/);
    await press('Delete');
    await press('Back');

    expect(listTexts()).toEqual(['Buds', 'Thaw', 'Frost']);
  });
});
