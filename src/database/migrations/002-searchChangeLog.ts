/**
 * Triggers log every change to searchable text in the transaction that makes it. The search index,
 * a separate database, replays the log, so no writer has to know about it.
 */
export const SEARCH_CHANGE_LOG = `
CREATE TABLE searchChange (
  sequence INTEGER PRIMARY KEY,
  -- Tells this journal's history from that of a restored copy with the same sequence numbers.
  token TEXT NOT NULL DEFAULT (hex(randomblob(8))),
  kind TEXT NOT NULL,
  sourceId TEXT NOT NULL,
  isErasure INTEGER NOT NULL DEFAULT 0
) STRICT;
INSERT INTO searchChange (kind, sourceId) VALUES ('entry', '');

CREATE TRIGGER pruneSearchChanges AFTER INSERT ON searchChange WHEN NEW.sequence % 100 = 0 BEGIN
  DELETE FROM searchChange WHERE sequence <= NEW.sequence - 2000;
END;

CREATE TRIGGER logEntryInsert AFTER INSERT ON journalEntry BEGIN
  INSERT INTO searchChange (kind, sourceId) VALUES ('entry', NEW.id);
END;
CREATE TRIGGER logEntryUpdate AFTER UPDATE ON journalEntry BEGIN
  INSERT INTO searchChange (kind, sourceId) VALUES ('entry', NEW.id);
END;
CREATE TRIGGER logEntryDelete AFTER DELETE ON journalEntry BEGIN
  INSERT INTO searchChange (kind, sourceId, isErasure) VALUES ('entry', OLD.id, 1);
END;

CREATE TRIGGER logEntryTagInsert AFTER INSERT ON entryTag BEGIN
  INSERT INTO searchChange (kind, sourceId) VALUES ('entry', NEW.entryId);
END;
CREATE TRIGGER logEntryTagUpdate AFTER UPDATE OF tagId ON entryTag BEGIN
  INSERT INTO searchChange (kind, sourceId) VALUES ('entry', NEW.entryId);
END;
CREATE TRIGGER logEntryTagDelete AFTER DELETE ON entryTag BEGIN
  INSERT INTO searchChange (kind, sourceId) VALUES ('entry', OLD.entryId);
END;

CREATE TRIGGER logHighlightInsert AFTER INSERT ON highlight BEGIN
  INSERT INTO searchChange (kind, sourceId) VALUES ('note', NEW.id);
END;
CREATE TRIGGER logHighlightUpdate AFTER UPDATE ON highlight BEGIN
  INSERT INTO searchChange (kind, sourceId) VALUES ('note', NEW.id);
END;
CREATE TRIGGER logHighlightDelete AFTER DELETE ON highlight WHEN OLD.note IS NOT NULL BEGIN
  INSERT INTO searchChange (kind, sourceId, isErasure) VALUES ('note', OLD.id, 1);
END;

CREATE TRIGGER logTagInsert AFTER INSERT ON tag BEGIN
  INSERT INTO searchChange (kind, sourceId) VALUES ('tag', NEW.id);
END;
CREATE TRIGGER logTagUpdate AFTER UPDATE OF name ON tag BEGIN
  INSERT INTO searchChange (kind, sourceId) VALUES ('tag', NEW.id);
  INSERT INTO searchChange (kind, sourceId)
    SELECT 'entry', entryId FROM entryTag WHERE tagId = NEW.id;
END;
CREATE TRIGGER logTagDelete AFTER DELETE ON tag BEGIN
  INSERT INTO searchChange (kind, sourceId, isErasure) VALUES ('tag', OLD.id, 1);
END;
`;
