import { createAction } from '@reduxjs/toolkit';

export const DATA_TAGS = ['Progress', 'Practice', 'Entry', 'Tag', 'Highlight', 'Privacy'] as const;

export type DataTag = (typeof DATA_TAGS)[number];

/** A write to the database was committed. Cached queries, reminders and widgets follow it. */
export const dataChanged = createAction<readonly DataTag[]>('data/changed');

/** The database is ready, and the persisted slices are loaded. */
export const journalOpened = createAction<{ lockOn: boolean }>('journal/opened');
