import {
  chainActions,
  fillField,
  goBack,
  interceptSql,
  openRow,
  openTab,
  pressControl,
  refusePrompt,
  waitForText,
  type Action,
} from '../support/actions';
import { getEditor, pasteInEditor, typeInEditor } from '../support/editor';
import { press, pressRow } from '../support/phone';

import { createState, type ScreenState } from './screenState';

const MAX_LENGTH_TAG_NAME = 'things I keep meaning to say to my uncle';
const LONG_TEXT = `صباح الخير، كان الهدوء جميلاً اليوم.\n${'The path was longer than I remembered. '.repeat(30)}`;

const openJournal = openTab('Journal');
const startEntry = pressControl('common.write');
const pressEntry: Action = (page) =>
  page.getByRole('button', { name: 'I thought about the move' }).first().click();
const waitForEditor: Action = (page) => getEditor(page).waitFor();
const openEntry = chainActions(openJournal, pressEntry, waitForEditor);
const openMenu = pressControl('journal.more');
const openTags = chainActions(openJournal, pressControl('tags.title'));
const openTagActions = chainActions(openTags, (page, t) =>
  press(page, t('tags.edit', { name: 'work' })),
);
const openTagMerge = chainActions(openTagActions, openRow('tags.merge'));
const openDeleted = chainActions(openMenu, openRow('recentlyDeleted.title'));
const requestDeletion = chainActions(openEntry, pressControl('editor.delete'));
const deleteEntry = chainActions(requestDeletion, pressControl('common.delete'));
const unlinkStep = chainActions(openEntry, pressControl('editor.unlinkStep'));
const pressStepLink: Action = (page) => page.getByTestId('step-link').click();
const typeWord: Action = (page) => typeInEditor(page, 'Quiet. ');

function typeTagName(name: string): Action {
  return chainActions(pressControl('editor.addTag'), fillField('tags.findOrCreate', name));
}

const writeLongEntry = chainActions(
  startEntry,
  (page) => pasteInEditor(page, 'text/plain', LONG_TEXT),
  typeTagName(MAX_LENGTH_TAG_NAME),
  pressControl('common.done'),
);

const failSave = chainActions(
  openEntry,
  interceptSql('INSERT INTO journalEntry', 'reject'),
  typeWord,
);

export const JOURNAL_STATES: ScreenState[] = [
  createState('journal-list', 'step-40', openJournal, pressControl('common.close')),
  createState('journal-list-empty', 'empty-journal', openJournal),
  createState('journal-list-loading', 'step-40', interceptSql('excerptHtml', 'hang'), openJournal),
  createState('journal-list-error', 'step-40', interceptSql('excerptHtml', 'reject'), openJournal),
  createState('journal-list-locked', 'locked', openJournal, refusePrompt),
  createState('journal-list-long-text', 'empty-journal', writeLongEntry, goBack, openJournal),
  createState('journal-list-filtered', 'step-40', openTags, (page) => pressRow(page, 'decisions')),
  createState('journal-list-on-this-day', 'course-complete', openJournal),
  createState('journal-list-menu', 'step-40', openJournal, openMenu),

  createState('editor-filled', 'step-40', openEntry),
  createState('editor-new', 'empty-journal', startEntry, waitForEditor),
  createState('editor-long-text', 'empty-journal', writeLongEntry),
  createState('editor-locked', 'locked', startEntry, refusePrompt),
  createState('editor-unlinked', 'step-40', unlinkStep),
  createState('editor-step-picker', 'step-40', unlinkStep, pressStepLink),
  createState('editor-step-text', 'step-40', openEntry, pressStepLink),
  createState('editor-tag-picker', 'step-40', openEntry, typeTagName('mo')),
  createState('editor-tag-too-long', 'step-40', openEntry, typeTagName(`${MAX_LENGTH_TAG_NAME}s`)),
  createState('editor-date', 'step-40', openEntry, openRow('editor.changeDate')),
  createState('editor-delete', 'step-40', requestDeletion),
  createState('editor-save-failed', 'step-40', failSave, waitForText('editor.notSaved')),
  createState('editor-leave-unsaved', 'step-40', failSave, goBack),

  createState('tags-filled', 'step-40', openTags),
  createState('tags-empty', 'empty-journal', startEntry, typeWord, goBack, openTags),
  createState('tags-long-name', 'step-40', writeLongEntry, goBack, openTags),
  createState('tags-actions', 'step-40', openTagActions),
  createState('tags-rename', 'step-40', openTagActions, openRow('tags.rename')),
  createState('tags-merge', 'step-40', openTagMerge),
  createState('tags-merge-confirm', 'step-40', openTagMerge, (page) => pressRow(page, 'family')),
  createState('tags-delete', 'step-40', openTagActions, openRow('tags.delete')),

  createState('deleted-filled', 'step-40', deleteEntry, openDeleted),
  createState('deleted-empty', 'empty-journal', openJournal, openDeleted),
  createState('deleted-entry', 'step-40', deleteEntry, openDeleted, pressEntry),
  createState(
    'deleted-erase-all',
    'step-40',
    deleteEntry,
    openDeleted,
    pressControl('recentlyDeleted.eraseAll'),
  ),
];
