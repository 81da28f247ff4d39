/** Every endpoint that writes to the journal, with arguments that change the template journal. */
import { toEntryDraft } from '../../src/domain/entryDraft';
import { backupApi } from '../../src/store/api/backup';
import { entryMutations } from '../../src/store/api/entries';
import { highlightApi } from '../../src/store/api/highlights';
import { importApi } from '../../src/store/api/imports';
import { practiceApi } from '../../src/store/api/practice';
import { privacyApi } from '../../src/store/api/privacy';
import { progressApi } from '../../src/store/api/progress';
import { tagMutations } from '../../src/store/api/tags';
import { createPickedFile } from '../fakes/files';
import { FIXTURE_PASSPHRASE, getBackupFixturePath } from '../fixtures/formats/paths';
import { buildEntry, buildHighlight, buildSession, seedEntry } from '../fixtures/records';
import type { EndpointRequest, HeadlessApp } from '../headlessApp';

export interface Write {
  name: string;
  request: EndpointRequest;
  prepareApp?: (app: HeadlessApp) => unknown;
  /** Whether the write needs more database pages than the journal has. */
  growsFile?: boolean;
}

const STEP = { series: 'main', number: 40 } as const;
const LONG_TEXT = 'Тихое утро. '.repeat(800);
const LONG_HTML = `<p>${LONG_TEXT}</p>`;

const entries = entryMutations.endpoints;
const highlights = highlightApi.endpoints;
const practice = practiceApi.endpoints;
const privacy = privacyApi.endpoints;
const progress = progressApi.endpoints;
const tags = tagMutations.endpoints;

const draft = toEntryDraft({ ...buildEntry({ id: 'entry' }), tagNames: ['calm', 'work'] });
const importedEntries = ['first', 'second'].map((importSourceId) => {
  const { createdAt, updatedAt, localDate } = buildEntry();
  const tagNames = ['calm', importSourceId];
  return { importSourceId, createdAt, updatedAt, localDate, bodyHtml: LONG_HTML, tagNames };
});

export const WRITES: Write[] = [
  {
    name: 'adding an entry',
    request: entries.saveEntryDraft.initiate({ ...draft, id: 'new', bodyHtml: LONG_HTML }),
    growsFile: true,
  },
  {
    name: 'editing an entry and its tags',
    request: entries.saveEntryDraft.initiate({ ...draft, bodyHtml: LONG_HTML, tagNames: ['new'] }),
    growsFile: true,
  },
  {
    name: 'deleting an entry',
    request: entries.saveEntryDraft.initiate({ ...draft, isDeleted: true }),
  },
  {
    name: 'emptying a new entry',
    request: entries.saveEntryDraft.initiate({ ...draft, bodyHtml: '', originalHtml: null }),
  },
  { name: 'restoring an entry', request: entries.restoreEntry.initiate('deleted') },
  { name: 'erasing an entry', request: entries.eraseEntry.initiate('deleted') },
  { name: 'erasing all deleted entries', request: entries.eraseDeletedEntries.initiate() },
  {
    name: 'erasing expired entries',
    request: entries.eraseExpiredEntries.initiate(),
    prepareApp: ({ journal }) =>
      journal.getOpenJournal().database.write((sql) => seedEntry(sql, { id: 'old', deletedAt: 1 })),
  },
  { name: 'renaming a tag', request: tags.renameTag.initiate({ id: 'calm', name: 'still' }) },
  {
    name: 'merging tags',
    request: tags.mergeTags.initiate({ sourceId: 'calm', targetId: 'work' }),
  },
  { name: 'deleting a tag', request: tags.deleteTag.initiate('calm') },
  {
    name: 'saving a margin note',
    request: highlights.saveHighlight.initiate(buildHighlight({ id: 'note', note: LONG_TEXT })),
    growsFile: true,
  },
  { name: 'deleting a highlight', request: highlights.deleteHighlight.initiate('note') },
  { name: 'saving a session', request: practice.savePracticeSession.initiate(buildSession()) },
  { name: 'deleting a session', request: practice.deletePracticeSession.initiate('session') },
  { name: 'starting the course', request: progress.startCourse.initiate(STEP) },
  { name: 'marking a step', request: progress.markStepDone.initiate(STEP) },
  { name: 'marking yesterday', request: progress.markStepDoneYesterday.initiate() },
  {
    name: 'undoing a mark',
    request: progress.undoMarkDone.initiate(),
    prepareApp: ({ dispatch }) => dispatch(progress.markStepDone.initiate(STEP)).unwrap(),
  },
  { name: 'setting the position', request: progress.setPosition.initiate({ ...STEP, number: 9 }) },
  { name: 'starting a cycle', request: progress.startCycle.initiate('main') },
  { name: 'switching the lock on', request: privacy.setLockOn.initiate(true) },
  {
    name: 'dismissing the recovery code offer',
    request: privacy.markRecoveryCodeOffered.initiate(),
  },
  {
    name: 'importing entries',
    request: importApi.endpoints.importEntries.initiate({ entries: importedEntries }),
    growsFile: true,
  },
  {
    name: 'saving a backup',
    request: backupApi.endpoints.shareBackup.initiate(FIXTURE_PASSPHRASE),
  },
  {
    name: 'restoring a backup',
    request: backupApi.endpoints.restoreBackup.initiate({
      file: createPickedFile(getBackupFixturePath(2)),
      passphrase: FIXTURE_PASSPHRASE,
      shouldAdoptProgress: false,
      onProgress: () => undefined,
    }),
    growsFile: true,
  },
];
