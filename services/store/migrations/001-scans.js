export default `
  CREATE TABLE scans (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    createdAt TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('qr', 'ean', 'upc')),
    payloadType TEXT NOT NULL CHECK (payloadType IN ('url', 'text', 'wifi', 'emv', 'vcard', 'other')),
    payloadKind TEXT NOT NULL,
    verdict TEXT NOT NULL CHECK (verdict IN ('safe', 'suspicious', 'dangerous', 'pending')),
    riskScore INTEGER NOT NULL CHECK (riskScore BETWEEN 0 AND 100),
    phiFound INTEGER NOT NULL,
    isRedacted INTEGER NOT NULL,
    productId TEXT,
    title TEXT NOT NULL,
    payload TEXT NOT NULL
  );
  CREATE INDEX scansByVerdict ON scans (verdict);
  CREATE INDEX scansByCreatedAt ON scans (createdAt);
  CREATE INDEX scansByProductId ON scans (productId) WHERE productId IS NOT NULL;

  -- A narrow table of its own, so that a substring search reads few pages.
  CREATE TABLE searchTexts (
    seq INTEGER PRIMARY KEY REFERENCES scans (seq) ON DELETE CASCADE,
    text TEXT NOT NULL,
    maskedText TEXT
  );

  CREATE TABLE checkResults (
    scanId TEXT NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
    code TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('pass', 'warn', 'fail')),
    detail TEXT NOT NULL,
    PRIMARY KEY (scanId, code)
  ) WITHOUT ROWID;

  CREATE TABLE certificates (
    scanId TEXT NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
    host TEXT NOT NULL,
    org TEXT,
    country TEXT,
    issuer TEXT NOT NULL,
    validFrom TEXT,
    validTo TEXT NOT NULL,
    valid INTEGER NOT NULL,
    reason TEXT,
    PRIMARY KEY (scanId, host)
  ) WITHOUT ROWID;

  CREATE TABLE payees (
    scanId TEXT PRIMARY KEY REFERENCES scans (id) ON DELETE CASCADE,
    payeeKey TEXT NOT NULL,
    accountIds TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('consistent', 'changed', 'confirmed'))
  ) WITHOUT ROWID;
  CREATE INDEX payeesByKey ON payees (payeeKey);
`;
