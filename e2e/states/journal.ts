import type { ScreenState } from './screenState';
import { getEditor, pasteInEditor, typeInEditor } from '../support/editor';
import { answerPrompt, press, pressRow } from '../support/phone';

type Action = NonNullable<ScreenState['open']>;

const MAX_LENGTH_TAG_NAME = 'things I keep meaning to say to my uncle';
const LONG_TEXT = `صباح الخير، كان الهدوء جميلاً اليوم.\n${'The path was longer than I remembered. '.repeat(30)}`;

/** Makes the preview's database fail, or never answer, statements that contain `sqlFragment`. */
function interceptSql(sqlFragment: string, errorMessage: string | null): Action {
  return (page) =>
    page.evaluate(
      (fault) => {
        const { postMessage } = Worker.prototype;
        Worker.prototype.postMessage = function (message, transfer) {
          const ports = transfer as MessagePort[];
          if (!JSON.stringify(message).includes(fault.sqlFragment)) {
            postMessage.call(this, message, { transfer: ports });
          } else if (fault.errorMessage) {
            ports[0]?.postMessage({ errorMessage: fault.errorMessage });
          }
        };
      },
      { sqlFragment, errorMessage },
    );
}

function chainActions(...actions: Action[]): Action {
  return async (page, t) => {
    for (const action of actions) await action(page, t);
  };
}

function createState(name: string, scenario: string, ...actions: Action[]): ScreenState {
  return { name: `journal-${name}`, scenario, open: chainActions(...actions) };
}

const openTab: Action = (page, t) => press(page, t('tabs.Journal'), 'tab');
const goBack: Action = (page, t) => press(page, t('common.back'));
const startEntry: Action = (page, t) => press(page, t('common.write'));
const refusePrompt: Action = (page) => answerPrompt(page, false);
const pressEntry: Action = (page) =>
  page.getByRole('button', { name: 'I thought about the move' }).first().click();
const waitForEditor: Action = (page) => getEditor(page).waitFor();
const openEntry = chainActions(openTab, pressEntry, waitForEditor);
const openMenu: Action = (page, t) => press(page, t('journal.more'));
const openTags = chainActions(openTab, (page, t) => press(page, t('tags.title')));
const openTagActions = chainActions(openTags, (page, t) =>
  press(page, t('tags.edit', { name: 'work' })),
);
const openTagMerge = chainActions(openTagActions, (page, t) => pressRow(page, t('tags.merge')));
const openDeleted = chainActions(openMenu, (page, t) => pressRow(page, t('recentlyDeleted.title')));
const requestDeletion = chainActions(openEntry, (page, t) => press(page, t('editor.delete')));
const deleteEntry = chainActions(requestDeletion, (page, t) => press(page, t('common.delete')));
const unlinkStep = chainActions(openEntry, (page, t) => press(page, t('editor.unlinkStep')));

function typeTagName(name: string): Action {
  return async (page, t) => {
    await press(page, t('editor.addTag'));
    await page.getByLabel(t('tags.findOrCreate')).fill(name);
  };
}

const writeLongEntry = chainActions(
  startEntry,
  (page) => pasteInEditor(page, 'text/plain', LONG_TEXT),
  typeTagName(MAX_LENGTH_TAG_NAME),
  (page, t) => press(page, t('common.done')),
);

const typeWord: Action = (page) => typeInEditor(page, 'Quiet. ');

const failSave = chainActions(
  openEntry,
  interceptSql('INSERT INTO journalEntry', 'database or disk is full'),
  typeWord,
  (page, t) => page.getByText(t('editor.notSaved')).waitFor(),
);

export const JOURNAL_STATES: ScreenState[] = [
  createState('list', 'step-40', openTab),
  createState('list-empty', 'empty-journal', openTab),
  createState('list-loading', 'step-40', interceptSql('excerptHtml', null), openTab),
  createState('list-error', 'step-40', interceptSql('excerptHtml', 'disk I/O error'), openTab),
  createState('list-locked', 'locked', openTab, refusePrompt),
  createState('list-long-text', 'empty-journal', writeLongEntry, goBack, openTab),
  createState('list-filtered', 'step-40', openTags, (page) => pressRow(page, 'decisions')),
  createState('list-on-this-day', 'course-complete', openTab),
  createState('list-menu', 'step-40', openTab, openMenu),

  createState('editor', 'step-40', openEntry),
  createState('editor-new', 'step-40', startEntry, waitForEditor),
  createState('editor-long-text', 'empty-journal', writeLongEntry),
  createState('editor-locked', 'locked', startEntry, refusePrompt),
  createState('editor-unlinked', 'step-40', unlinkStep),
  createState('editor-step-picker', 'step-40', unlinkStep, (page) =>
    page.getByTestId('step-link').click(),
  ),
  createState('editor-step-text', 'step-40', openEntry, (page) =>
    page.getByTestId('step-link').click(),
  ),
  createState('editor-tag-picker', 'step-40', openEntry, typeTagName('mo')),
  createState('editor-tag-too-long', 'step-40', openEntry, typeTagName(`${MAX_LENGTH_TAG_NAME}s`)),
  createState('editor-date', 'step-40', openEntry, (page, t) =>
    pressRow(page, t('editor.changeDate')),
  ),
  createState('editor-delete', 'step-40', requestDeletion),
  createState('editor-save-failed', 'step-40', failSave),
  createState('editor-leave-unsaved', 'step-40', failSave, goBack),

  createState('tags', 'step-40', openTags),
  createState('tags-empty', 'empty-journal', startEntry, typeWord, goBack, openTags),
  createState('tags-long-name', 'step-40', writeLongEntry, goBack, openTags),
  createState('tags-actions', 'step-40', openTagActions),
  createState('tags-rename', 'step-40', openTagActions, (page, t) =>
    pressRow(page, t('tags.rename')),
  ),
  createState('tags-merge', 'step-40', openTagMerge),
  createState('tags-merge-confirm', 'step-40', openTagMerge, (page) => pressRow(page, 'family')),
  createState('tags-delete', 'step-40', openTagActions, (page, t) =>
    pressRow(page, t('tags.delete')),
  ),

  createState('deleted', 'step-40', deleteEntry, openDeleted),
  createState('deleted-empty', 'empty-journal', openTab, openDeleted),
  createState('deleted-entry', 'step-40', deleteEntry, openDeleted, pressEntry),
  createState('deleted-erase-all', 'step-40', deleteEntry, openDeleted, (page, t) =>
    press(page, t('recentlyDeleted.eraseAll')),
  ),
];
