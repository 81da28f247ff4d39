import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { MS_PER_MINUTE } from '../../../src/constants/time';
import { journalLocked } from '../../../src/store/slices/lock';
import { settingsChanged } from '../../../src/store/slices/settings';
import { seedEntry } from '../../fixtures/records';
import {
  addTag,
  deleteOpenEntry,
  EDITOR_LABEL,
  getEditorText,
  openEntry,
  readEntries,
  typeEntryText,
  writeEntry,
} from '../../journalActions';
import { killApp, renderApp, type RenderAppOptions } from '../../renderApp';
import { injectSqlFault, removeSqlFault } from '../../sqlFaults';
import { readTable } from '../../testDevice';
import {
  advanceTime,
  backgroundAppFor,
  flushUpdates,
  press,
  setAppStatus,
  typeText,
} from '../../userActions';

async function openNewEntry(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await press('Write');
  return app;
}

async function openExistingEntry(options?: RenderAppOptions) {
  const app = await renderApp({ ...options, seed: (sql) => seedEntry(sql, { updatedAt: 1 }) });
  await openEntry(/A quiet walk/);
  return app;
}

describe('autosave', () => {
  test('saves after two seconds', async () => {
    const { device } = await openNewEntry();
    await typeEntryText('First light');
    await advanceTime(device, 2000);

    expect(await readEntries(device)).toMatchObject([{ bodyHtml: '<p>First light</p>' }]);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('is not postponed by continuous typing', async () => {
    const { device } = await openNewEntry();
    await typeEntryText('First');
    await advanceTime(device, 1500);
    await typeEntryText('First light');
    await advanceTime(device, 500);

    expect(await readEntries(device)).toMatchObject([{ bodyHtml: '<p>First light</p>' }]);
  });

  test('saves on leaving', async () => {
    const { device } = await renderApp();
    await writeEntry('First light');

    expect(screen.queryByLabelText(EDITOR_LABEL)).toBeNull();
    expect(await readEntries(device)).toMatchObject([{ bodyHtml: '<p>First light</p>' }]);
  });

  test('survives backgrounding and a kill half a second after typing', async () => {
    const { device } = await openNewEntry();
    await typeEntryText('First light');
    await advanceTime(device, 500);
    await setAppStatus(device, 'background');
    await killApp(device);

    expect(await readEntries(device)).toMatchObject([{ bodyHtml: '<p>First light</p>' }]);
  });

  test('saves a keystroke that arrives after backgrounding', async () => {
    const { device } = await openNewEntry();
    await setAppStatus(device, 'background');
    await typeEntryText('First light');
    await killApp(device);

    expect(await readEntries(device)).toMatchObject([{ bodyHtml: '<p>First light</p>' }]);
  });

  test('changes nothing when the entry is left before the page loads', async () => {
    const { device } = await renderApp({ seed: (sql) => seedEntry(sql, { updatedAt: 1 }) });
    device.editor.isPageLoaded = false;
    await openEntry(/A quiet walk/);
    await advanceTime(device, 5000);
    await press('Back');

    expect(await readEntries(device)).toMatchObject([
      { bodyHtml: '<p>A quiet walk before sunrise.</p>', updatedAt: 1, deletedAt: null },
    ]);
  });

  test('keeps one entry with its date and step across midnight', async () => {
    const { device } = await renderApp({ time: '2027-03-08T23:59' });
    await press('Mark done');
    await press('Write');
    await typeEntryText('Before');
    await advanceTime(device, 2 * MS_PER_MINUTE);
    await typeEntryText('Before and after');
    await press('Back');

    expect(await readEntries(device)).toMatchObject([
      { bodyHtml: '<p>Before and after</p>', localDate: '2027-03-08', stepNumber: 40 },
    ]);
  });

  test('succeeds while the search index is unreadable', async () => {
    const { device } = await openNewEntry();
    injectSqlFault(device, {
      pathFragment: device.files.cacheDirectory,
      message: 'file is not a database',
    });
    await typeEntryText('First');
    await advanceTime(device, 10_000);
    await typeEntryText('First light');
    await press('Back');

    expect(await readEntries(device)).toMatchObject([{ bodyHtml: '<p>First light</p>' }]);
  });

  test('reopens the latest text of an edited entry', async () => {
    const text = `"It's" \\n \`\${x}\` </script> & 👩🏽‍🌾\nصباح الخير\nGood morning`;
    await openExistingEntry();
    await typeEntryText(text);
    await press('Back');
    await press(/Good morning/);

    expect(getEditorText()).toBe(text);
  });
});

describe('an entry without text', () => {
  test('is not created, and neither are its tags', async () => {
    const { device } = await renderApp();
    await writeEntry('  \n', ['gratitude']);

    expect(await readEntries(device)).toEqual([]);
    expect(await readTable(device, 'tag')).toEqual([]);
  });

  test('is erased when it is new and was already autosaved', async () => {
    const { device } = await openNewEntry();
    await typeEntryText('Oh');
    await advanceTime(device, 2000);
    await typeEntryText('');
    await press('Back');

    expect(await readEntries(device)).toEqual([]);
  });

  test('is deleted with its original text when it existed before', async () => {
    const { device } = await openExistingEntry();
    await typeEntryText('A qu');
    await advanceTime(device, 2000);
    await typeEntryText('');
    await press('Back');

    expect(await readEntries(device)).toMatchObject([
      { bodyHtml: '<p>A quiet walk before sunrise.</p>', deletedAt: device.clock.getNowMs() },
    ]);
  });

  test('is listed again once it has new text', async () => {
    const { device } = await openExistingEntry();
    await typeEntryText('');
    await advanceTime(device, 2000);
    await typeEntryText('Again');
    await press('Back');

    expect(await readEntries(device)).toMatchObject([
      { bodyHtml: '<p>Again</p>', deletedAt: null },
    ]);
  });
});

describe('on a full disk', () => {
  async function typeOnFullDisk(options?: RenderAppOptions) {
    const { device } = await openNewEntry(options);
    injectSqlFault(device, { sqlFragment: 'INSERT' });
    await typeEntryText('First light');
    return device;
  }

  test('the failure is shown and the text is kept', async () => {
    await advanceTime(await typeOnFullDisk(), 2000);

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(getEditorText()).toBe('First light');
  });

  test('the save is retried until it succeeds', async () => {
    const device = await typeOnFullDisk();
    await advanceTime(device, 4000);
    removeSqlFault(device);
    await advanceTime(device, 2000);

    expect(await readEntries(device)).toMatchObject([{ bodyHtml: '<p>First light</p>' }]);
    expect(screen.queryByText('Not saved yet')).toBeNull();
  });

  test('leaving can be cancelled', async () => {
    await typeOnFullDisk();
    await press('Back');
    await press('Cancel');

    expect(getEditorText()).toBe('First light');
  });

  test('confirmed leaving discards the changes', async () => {
    const device = await typeOnFullDisk();
    await press('Back');
    removeSqlFault(device);
    await press('Leave');
    await advanceTime(device, 4000);

    expect(screen.queryByLabelText(EDITOR_LABEL)).toBeNull();
    expect(await readEntries(device)).toEqual([]);
  });

  test('the unsaved draft outlives the lock', async () => {
    const device = await typeOnFullDisk({ lockOn: true });
    await backgroundAppFor(device, 2 * MS_PER_MINUTE);

    expect(device.authenticator.promptCount).toBe(2);
    expect(getEditorText()).toBe('First light');
  });

  test('a failed deletion is not applied by a later autosave', async () => {
    const device = await typeOnFullDisk();
    await deleteOpenEntry();
    removeSqlFault(device);
    await advanceTime(device, 2000);

    expect(await readEntries(device)).toMatchObject([{ deletedAt: null }]);
  });
});

describe('the lock', () => {
  test('saves the draft and hides it', async () => {
    const { device, store } = await openNewEntry({ lockOn: true });
    await typeEntryText('First light');
    await addTag('gratitude');
    device.authenticator.isAccepting = false;
    await flushUpdates(() => store.dispatch(journalLocked()));

    expect(screen.queryByLabelText(EDITOR_LABEL)).toBeNull();
    expect(screen.queryByText('gratitude')).toBeNull();
    expect(await readEntries(device)).toMatchObject([{ bodyHtml: '<p>First light</p>' }]);
  });

  test.each([
    ['new', openNewEntry],
    ['existing', openExistingEntry],
  ])('reopens the same %s entry after unlocking', async (_kind, openEditor) => {
    const { device } = await openEditor({ lockOn: true });
    await typeEntryText('First light');
    await backgroundAppFor(device, 2 * MS_PER_MINUTE);
    await typeEntryText(`${getEditorText()}, then rain`);
    await press('Back');

    expect(await readEntries(device)).toMatchObject([
      { bodyHtml: '<p>First light, then rain</p>' },
    ]);
  });
});

test('a render error loses no text', async () => {
  const { device, store } = await openNewEntry();
  await typeEntryText('First light');
  // React logs the error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  device.editor.renderError = new Error('Injected render error');
  await flushUpdates(() => store.dispatch(settingsChanged({ themeMode: 'dark' })));
  device.editor.renderError = null;
  consoleError.mockRestore();
  await press('Try again');

  expect(getEditorText()).toBe('First light');
});

test('unmounting the whole app saves the draft', async () => {
  const { device } = await openNewEntry();
  await typeEntryText('First light');
  screen.unmount();
  await flushUpdates();

  expect(await readEntries(device)).toMatchObject([{ bodyHtml: '<p>First light</p>' }]);
});

test('text over the length limit is refused with a message', async () => {
  await openNewEntry();
  await typeEntryText('a'.repeat(200_001));

  expect(screen.getByText(/up to 200,000 characters/)).toBeOnTheScreen();
});

test('the step link can be removed', async () => {
  const { device } = await openNewEntry();
  await typeEntryText('First light');
  await press('Remove the step link');
  await press('Back');

  expect(await readEntries(device)).toMatchObject([{ series: null, stepNumber: null }]);
});

test('a step link can be added', async () => {
  const { device } = await openExistingEntry();
  await press('Link a step');
  await typeText('Step number', '12');
  await press('Done');
  await press('Back');

  expect(await readEntries(device)).toMatchObject([{ series: 'main', stepNumber: 12 }]);
});

test('the step link shows the step over the editor', async () => {
  await openNewEntry({ progress: { currentNumber: 1 } });
  await press(/^Step 1 · /);

  expect(screen.getByText(/^A woman gets on a bus/)).toBeOnTheScreen();
});

test('the toolbar sends its commands to the editor', async () => {
  const { device } = await openNewEntry();
  await typeEntryText('First light');
  await press('Bold', 'checkbox');
  await press('Undo');
  await press('Hide keyboard');

  expect(device.editor.commands).toEqual(['bold', 'undo', 'blur']);
});

test('the step link and the tag chips are hidden while a tall keyboard is open', async () => {
  await jest.mocked(useKeyboardState).withImplementation(
    (selector) => selector({ isVisible: true, height: 900 }),
    async () => {
      await openNewEntry();
      await typeEntryText('First light');
    },
  );

  expect(screen.queryByRole('button', { name: /^(Step 40|Add tag)/ })).toBeNull();
});

test('the editor follows the theme', async () => {
  await openNewEntry({ settings: { themeMode: 'dark' } });

  expect(screen.getByLabelText(EDITOR_LABEL).props.appearance).toMatchObject({
    backgroundColor: '#1E1E1E',
    textColor: '#F5F5F5',
  });
});

test('the editor multiplies the reading size by the system text scale of 2', async () => {
  await openNewEntry({ settings: { readingSize: 'extraLarge' } });

  expect(screen.getByLabelText(EDITOR_LABEL).props.appearance.fontSize).toBe(48);
});

test('cancelling the confirmation deletes nothing', async () => {
  const { device } = await openExistingEntry();
  await press('Delete entry');
  await press('Cancel');
  await press('Back');

  expect(await readEntries(device)).toMatchObject([{ deletedAt: null, updatedAt: 1 }]);
});
