// No foreign key to scans: deleting a scan refunds nothing.
export default `
  CREATE TABLE usageDays (
    date TEXT PRIMARY KEY,
    scans INTEGER NOT NULL,
    urlChecks INTEGER NOT NULL,
    aiAnalyses INTEGER NOT NULL,
    browserUses INTEGER NOT NULL
  ) WITHOUT ROWID;
`;
