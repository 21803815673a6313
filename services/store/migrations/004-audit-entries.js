export default `
  CREATE TABLE auditEntries (
    seq INTEGER PRIMARY KEY,
    at TEXT NOT NULL,
    action TEXT NOT NULL,
    targetId TEXT,
    prevHash TEXT NOT NULL,
    hash TEXT NOT NULL
  );

  CREATE TRIGGER rejectAuditUpdate BEFORE UPDATE ON auditEntries
  BEGIN SELECT RAISE(ABORT, 'auditEntries is append-only'); END;

  CREATE TRIGGER rejectAuditDelete BEFORE DELETE ON auditEntries
  BEGIN SELECT RAISE(ABORT, 'auditEntries is append-only'); END;

  -- INSERT OR REPLACE fires neither trigger above.
  CREATE TRIGGER rejectAuditReplace BEFORE INSERT ON auditEntries
  WHEN NEW.seq <= (SELECT max(seq) FROM auditEntries)
  BEGIN SELECT RAISE(ABORT, 'auditEntries is append-only'); END;
`;
