export const INITIAL_SCHEMA = `
CREATE TABLE progress (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  series TEXT NOT NULL CHECK (series IN ('main', 'continuation')),
  currentNumber INTEGER NOT NULL,
  cycleNumber INTEGER NOT NULL,
  lastDoneSeries TEXT,
  lastDoneNumber INTEGER,
  lastDoneDate TEXT,
  startedAt INTEGER NOT NULL,
  continuationUnlocked INTEGER NOT NULL,
  isCourseComplete INTEGER NOT NULL,
  previousState TEXT NOT NULL
) STRICT;

CREATE TABLE stepDone (
  id TEXT PRIMARY KEY,
  series TEXT NOT NULL,
  number INTEGER NOT NULL,
  cycleNumber INTEGER NOT NULL,
  date TEXT NOT NULL,
  UNIQUE (cycleNumber, series, number, date)
) STRICT;
CREATE INDEX stepDoneByDate ON stepDone (date);

CREATE TABLE practiceSession (
  id TEXT PRIMARY KEY,
  series TEXT NOT NULL,
  stepNumber INTEGER NOT NULL,
  cycleNumber INTEGER NOT NULL,
  startedAt INTEGER NOT NULL,
  localDate TEXT NOT NULL,
  plannedSec INTEGER NOT NULL,
  actualSec INTEGER NOT NULL,
  bell TEXT NOT NULL,
  sound TEXT NOT NULL,
  completed INTEGER NOT NULL
) STRICT;
CREATE INDEX practiceSessionByDate ON practiceSession (localDate, actualSec);
CREATE INDEX practiceSessionByStep ON practiceSession (cycleNumber, series, stepNumber);

CREATE TABLE journalEntry (
  id TEXT PRIMARY KEY,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER,
  localDate TEXT NOT NULL,
  cycleNumber INTEGER NOT NULL,
  series TEXT,
  stepNumber INTEGER,
  -- No foreign key: an entry must be saved even when the save of its practice session failed.
  sessionId TEXT,
  importSourceId TEXT,
  bodyHtml TEXT NOT NULL
) STRICT;
CREATE INDEX journalEntryByDate ON journalEntry (localDate, createdAt, id)
  WHERE deletedAt IS NULL;
CREATE INDEX journalEntryByMonthDay ON journalEntry (substr(localDate, 6), localDate, createdAt)
  WHERE deletedAt IS NULL;
CREATE INDEX journalEntryByStep ON journalEntry (series, stepNumber, cycleNumber)
  WHERE deletedAt IS NULL AND series IS NOT NULL;
CREATE INDEX journalEntryByCycle ON journalEntry (cycleNumber)
  WHERE deletedAt IS NULL AND importSourceId IS NULL;
CREATE INDEX journalEntryByDeletion ON journalEntry (deletedAt, id) WHERE deletedAt IS NOT NULL;
CREATE UNIQUE INDEX journalEntryByImportSource ON journalEntry (importSourceId)
  WHERE importSourceId IS NOT NULL;

CREATE TABLE tag (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  normalizedName TEXT NOT NULL UNIQUE,
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE entryTag (
  entryId TEXT NOT NULL REFERENCES journalEntry (id) ON DELETE CASCADE,
  tagId TEXT NOT NULL REFERENCES tag (id) ON DELETE CASCADE,
  -- The entry's sort key, copied by the triggers below so that one index pages and counts a tag.
  -- entryDate is NULL while the entry is deleted.
  entryDate TEXT,
  entryCreatedAt INTEGER,
  PRIMARY KEY (entryId, tagId)
) STRICT, WITHOUT ROWID;
CREATE INDEX entryTagByTag ON entryTag (tagId, entryDate, entryCreatedAt, entryId);

CREATE TRIGGER entryTagCopySortKey AFTER INSERT ON entryTag BEGIN
  UPDATE entryTag SET (entryDate, entryCreatedAt) = (
    SELECT iif(deletedAt IS NULL, localDate, NULL), createdAt
    FROM journalEntry WHERE id = NEW.entryId)
  WHERE entryId = NEW.entryId AND tagId = NEW.tagId;
END;

CREATE TRIGGER entryTagUpdateSortKey AFTER UPDATE ON journalEntry
WHEN (NEW.localDate, NEW.createdAt, NEW.deletedAt) IS NOT (OLD.localDate, OLD.createdAt, OLD.deletedAt)
BEGIN
  UPDATE entryTag
  SET entryDate = iif(NEW.deletedAt IS NULL, NEW.localDate, NULL), entryCreatedAt = NEW.createdAt
  WHERE entryId = NEW.id;
END;

CREATE TABLE highlight (
  id TEXT PRIMARY KEY,
  series TEXT NOT NULL,
  stepNumber INTEGER NOT NULL,
  language TEXT NOT NULL,
  start INTEGER NOT NULL,
  "end" INTEGER NOT NULL,
  color TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  localDate TEXT NOT NULL,
  quotedText TEXT NOT NULL,
  note TEXT
) STRICT;
CREATE INDEX highlightByStep ON highlight (series, stepNumber, language);
CREATE INDEX highlightNoteByDate ON highlight (localDate) WHERE note IS NOT NULL;

-- Kept here, not with the settings, so that restoring settings cannot switch the lock off.
CREATE TABLE privacy (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  lockOn INTEGER NOT NULL DEFAULT 0,
  wasRecoveryCodeOffered INTEGER NOT NULL DEFAULT 0,
  lastBackupAt INTEGER
) STRICT;
INSERT INTO privacy (id) VALUES (1);
`;
