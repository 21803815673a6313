/** Submits a QR code and resolves to its report once every certificate reply has been stored. */
export async function scanAndVerify({ database, scanner, verdictReports }, payload) {
  const scan = await scanner.submitCode({ payload, symbology: 'qr' });
  while (verdictReports.getReport(scan.id).isChecking) {
    await new Promise((resolve) => verdictReports.store.subscribe(resolve));
  }
  // The queue is first in, first out, so an empty task resolves after the pending writes.
  await database.runQuery(() => {});
  return verdictReports.getReport(scan.id);
}

/** Closes a report and opens it from the store, as a tap in History does. */
export async function reopenReport({ verdictReports }, scanId) {
  verdictReports.closeReport(scanId);
  await verdictReports.openReport(scanId);
  return verdictReports.getReport(scanId);
}

/** Makes SQLite fail with SQLITE_FULL on every new scan: each needs a new page, and the file may not grow. */
export function fillStore({ database }) {
  return database.runQuery((connection) =>
    connection.execAsync(`
      CREATE TABLE padding (bytes BLOB);
      CREATE TRIGGER padScan AFTER INSERT ON scans BEGIN INSERT INTO padding VALUES (zeroblob(100000)); END;
      PRAGMA max_page_count = 1;`),
  );
}

export async function readDatabaseFileAsText({ database }) {
  return Buffer.from(await database.runQuery((connection) => connection.exportFile())).toString('latin1');
}
