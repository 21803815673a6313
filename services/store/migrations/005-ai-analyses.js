export default `
  CREATE TABLE aiAnalyses (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    assetId TEXT NOT NULL UNIQUE,
    fingerprint TEXT NOT NULL,
    imageUri TEXT NOT NULL,
    score INTEGER NOT NULL CHECK (score BETWEEN 0 AND 100),
    verdict TEXT NOT NULL CHECK (verdict IN ('likelyReal', 'uncertain', 'likelyAi')),
    createdAt TEXT NOT NULL,
    -- The library's modification time, and the last sweep that saw the photo. Both NULL for a picked file.
    modifiedAt INTEGER,
    sweepId TEXT,
    signals TEXT NOT NULL
  );
  CREATE INDEX aiAnalysesByFingerprint ON aiAnalyses (fingerprint);
  CREATE INDEX aiAnalysesByScore ON aiAnalyses (score DESC);
  CREATE INDEX aiAnalysesByVerdict ON aiAnalyses (verdict, score DESC);
`;
