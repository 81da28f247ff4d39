import { screen } from '@testing-library/react-native';

import type { JournalEntry } from '../src/types/records';

import type { FakeDevice } from './fakes/device';
import { readTable } from './testDevice';
import { press, typeText } from './userActions';

export const EDITOR_LABEL = 'Entry text';

export function openJournalTab() {
  return press('Journal', 'tab');
}

/** Opens the Journal tab, then the entry whose card matches `pattern`. */
export async function openEntry(pattern: RegExp) {
  await openJournalTab();
  await press(pattern);
}

export async function openJournalMenuItem(title: 'Highlights and notes' | 'Recently deleted') {
  await openJournalTab();
  await press('More');
  await press(title);
}

/** Replaces the text in the open editor. Each line becomes a paragraph. */
export function typeEntryText(text: string) {
  return typeText(EDITOR_LABEL, text);
}

export function getEditorText(): string {
  return screen.getByLabelText(EDITOR_LABEL).props.value;
}

/** Adds a new or an existing tag in the open editor. */
export async function addTag(name: string) {
  await press('Add tag');
  await typeText('Find or create a tag', name);
  await press('Done');
}

/** Writes an entry from a screen that has a Write button, and returns to that screen. */
export async function writeEntry(text: string, tagNames: string[] = []) {
  await press('Write');
  await typeEntryText(text);
  for (const name of tagNames) await addTag(name);
  await press('Back');
}

export async function deleteOpenEntry() {
  await press('Delete entry');
  await press('Delete');
}

export function readEntries(device: FakeDevice) {
  return readTable(device, 'journalEntry') as Promise<JournalEntry[]>;
}
