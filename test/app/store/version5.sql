-- A phone store as release 1.0.0 writes it. Never edit it: add a file for each new version.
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
INSERT INTO scans VALUES (1, '416e0e49-41a7-4ef3-ab85-8c88fac29761', '2027-01-08T15:22:02.809Z', 'qr', 'url', 'url', 'safe', 0, 0, 0, NULL, 'paypal.com', '"https://www.paypal.com/us/home"');
INSERT INTO scans VALUES (2, '2985ab98-a98d-4d68-88b1-b633cbec4c5f', '2027-01-08T15:22:05.156Z', 'qr', 'emv', 'emv', 'safe', 0, 0, 0, NULL, 'PADARIA EXEMPLO', '"00020126580014br.gov.bcb.pix01365f0c8e1a-7d34-4b6e-a2c9-02ab55d0e713520400005303986540518.505802BR5915PADARIA EXEMPLO6009SAO PAULO6304AA4D"');
INSERT INTO scans VALUES (3, '48b18064-99c9-4611-a7ad-31ca1d6420b3', '2027-01-08T15:22:06.556Z', 'ean', 'other', 'product', 'safe', 0, 0, 0, '9520000000011', 'Strawberry chews', '"9520000000011"');
CREATE TABLE searchTexts (
  seq INTEGER PRIMARY KEY REFERENCES scans (seq) ON DELETE CASCADE,
  text TEXT NOT NULL,
  maskedText TEXT
);
INSERT INTO searchTexts VALUES (1, 'https://www.paypal.com/us/home', NULL);
INSERT INTO searchTexts VALUES (2, '00020126580014br.gov.bcb.pix01365f0c8e1a-7d34-4b6e-a2c9-02ab55d0e713520400005303986540518.505802br5915padaria exemplo6009sao paulo6304aa4d', NULL);
INSERT INTO searchTexts VALUES (3, 'strawberry chews
9520000000011', NULL);
CREATE TABLE checkResults (
  scanId TEXT NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
  code TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pass', 'warn', 'fail')),
  detail TEXT NOT NULL,
  PRIMARY KEY (scanId, code)
) WITHOUT ROWID;
INSERT INTO checkResults VALUES ('2985ab98-a98d-4d68-88b1-b633cbec4c5f', 'certificate', 'pass', 'Does not apply');
INSERT INTO checkResults VALUES ('2985ab98-a98d-4d68-88b1-b633cbec4c5f', 'credentials', 'pass', 'Does not apply');
INSERT INTO checkResults VALUES ('2985ab98-a98d-4d68-88b1-b633cbec4c5f', 'emv-crc', 'pass', 'The code is intact. That doesn’t prove who owns it.');
INSERT INTO checkResults VALUES ('2985ab98-a98d-4d68-88b1-b633cbec4c5f', 'emv-sanity', 'pass', 'Has an account to pay and a proper amount.');
INSERT INTO checkResults VALUES ('2985ab98-a98d-4d68-88b1-b633cbec4c5f', 'executable', 'pass', 'Does not apply');
INSERT INTO checkResults VALUES ('2985ab98-a98d-4d68-88b1-b633cbec4c5f', 'homoglyph', 'pass', 'Does not apply');
INSERT INTO checkResults VALUES ('2985ab98-a98d-4d68-88b1-b633cbec4c5f', 'injection', 'pass', 'No scripts found, plain or encoded.');
INSERT INTO checkResults VALUES ('2985ab98-a98d-4d68-88b1-b633cbec4c5f', 'ip-host', 'pass', 'Does not apply');
INSERT INTO checkResults VALUES ('2985ab98-a98d-4d68-88b1-b633cbec4c5f', 'length', 'pass', 'Does not apply');
INSERT INTO checkResults VALUES ('2985ab98-a98d-4d68-88b1-b633cbec4c5f', 'lookalike', 'pass', 'Does not apply');
INSERT INTO checkResults VALUES ('2985ab98-a98d-4d68-88b1-b633cbec4c5f', 'scheme', 'pass', 'A standard payment code. No money moves until you approve it in your bank’s app.');
INSERT INTO checkResults VALUES ('2985ab98-a98d-4d68-88b1-b633cbec4c5f', 'shortener', 'pass', 'Does not apply');
INSERT INTO checkResults VALUES ('2985ab98-a98d-4d68-88b1-b633cbec4c5f', 'tld', 'pass', 'Does not apply');
INSERT INTO checkResults VALUES ('2985ab98-a98d-4d68-88b1-b633cbec4c5f', 'trust', 'pass', 'Does not apply');
INSERT INTO checkResults VALUES ('416e0e49-41a7-4ef3-ab85-8c88fac29761', 'certificate', 'pass', 'Issued to PayPal, Inc., and valid.');
INSERT INTO checkResults VALUES ('416e0e49-41a7-4ef3-ab85-8c88fac29761', 'credentials', 'pass', 'Nothing is put in front of the site’s name.');
INSERT INTO checkResults VALUES ('416e0e49-41a7-4ef3-ab85-8c88fac29761', 'emv-crc', 'pass', 'Does not apply');
INSERT INTO checkResults VALUES ('416e0e49-41a7-4ef3-ab85-8c88fac29761', 'emv-sanity', 'pass', 'Does not apply');
INSERT INTO checkResults VALUES ('416e0e49-41a7-4ef3-ab85-8c88fac29761', 'executable', 'pass', 'The address names no app or program.');
INSERT INTO checkResults VALUES ('416e0e49-41a7-4ef3-ab85-8c88fac29761', 'homoglyph', 'pass', 'The name has no look-alike letters from other alphabets.');
INSERT INTO checkResults VALUES ('416e0e49-41a7-4ef3-ab85-8c88fac29761', 'injection', 'pass', 'No scripts found, plain or encoded.');
INSERT INTO checkResults VALUES ('416e0e49-41a7-4ef3-ab85-8c88fac29761', 'ip-host', 'pass', 'Has a name, not a bare number.');
INSERT INTO checkResults VALUES ('416e0e49-41a7-4ef3-ab85-8c88fac29761', 'length', 'pass', 'An ordinary length.');
INSERT INTO checkResults VALUES ('416e0e49-41a7-4ef3-ab85-8c88fac29761', 'lookalike', 'pass', 'Doesn’t imitate a brand that Wary knows.');
INSERT INTO checkResults VALUES ('416e0e49-41a7-4ef3-ab85-8c88fac29761', 'scheme', 'pass', 'Uses an encrypted https connection.');
INSERT INTO checkResults VALUES ('416e0e49-41a7-4ef3-ab85-8c88fac29761', 'shortener', 'pass', 'Not a known short link, and it names no other site.');
INSERT INTO checkResults VALUES ('416e0e49-41a7-4ef3-ab85-8c88fac29761', 'tld', 'pass', 'Not an ending that scams favour.');
INSERT INTO checkResults VALUES ('416e0e49-41a7-4ef3-ab85-8c88fac29761', 'trust', 'pass', 'A well-known site.');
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
INSERT INTO certificates VALUES ('416e0e49-41a7-4ef3-ab85-8c88fac29761', 'www.paypal.com', 'PayPal, Inc.', 'US', 'Sample Trust Services', '2026-12-09T15:22:02.000Z', '2027-07-07T15:22:02.000Z', 1, NULL);
CREATE TABLE payees (
  scanId TEXT PRIMARY KEY REFERENCES scans (id) ON DELETE CASCADE,
  payeeKey TEXT NOT NULL,
  accountIds TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('consistent', 'changed', 'confirmed'))
) WITHOUT ROWID;
INSERT INTO payees VALUES ('2985ab98-a98d-4d68-88b1-b633cbec4c5f', 'padariaexemplo|saopaulo', '["5f0c8e1a-7d34-4b6e-a2c9-02ab55d0e713"]', 'consistent');
CREATE TABLE usageDays (
  date TEXT PRIMARY KEY,
  scans INTEGER NOT NULL,
  urlChecks INTEGER NOT NULL,
  aiAnalyses INTEGER NOT NULL,
  browserUses INTEGER NOT NULL
) WITHOUT ROWID;
INSERT INTO usageDays VALUES ('2027-01-08', 1, 1, 0, 0);
CREATE TABLE products (
  barcode TEXT PRIMARY KEY NOT NULL,
  productJson TEXT NOT NULL
);
INSERT INTO products VALUES ('9520000000011', '{"barcode":"9520000000011","name":"Strawberry chews","brand":"Pip & Pop","quantity":"150 g","imageUrl":"https://api.example.com/v1/product-images/9520000000011.png","priceEstimate":1.99,"currency":"EUR","nutriScore":"e","nova":4,"nutriments":{"fat":6.1,"salt":0.05,"fiber":0,"sugars":58,"proteins":0.9,"energy-kj":1672,"energy-kcal":396,"carbohydrates":84,"saturated-fat":3.6},"ingredientsText":"Sugar, glucose syrup, palm fat, humectant (sorbitol), gelatine, citric acid, flavouring, colours (E129, titanium dioxide).","flags":[{"substanceId":"e171","name":"Titanium dioxide","euStatus":"banned","childAlert":false},{"substanceId":"e129","name":"Red 40 (Allura Red AC)","euStatus":"restricted","childAlert":true},{"substanceId":"e420","name":"Sorbitol","euStatus":"caution","childAlert":false}],"credit":"A made-up product from Wary’s sample catalogue.","fetchedAt":"2027-01-08T15:22:06.673Z"}');
CREATE TABLE auditEntries (
  seq INTEGER PRIMARY KEY,
  at TEXT NOT NULL,
  action TEXT NOT NULL,
  targetId TEXT,
  prevHash TEXT NOT NULL,
  hash TEXT NOT NULL
);
INSERT INTO auditEntries VALUES (1, '2027-01-08T15:22:04.416Z', 'setting.changed', 'clinicalMode=true', '0000000000000000000000000000000000000000000000000000000000000000', '2c389122e2b49e37a6a053c293b9e29f1a0767366da8d50cb01c89af3ceefb2a');
INSERT INTO auditEntries VALUES (2, '2027-01-08T15:22:04.416Z', 'setting.changed', 'biometricLock=true', '2c389122e2b49e37a6a053c293b9e29f1a0767366da8d50cb01c89af3ceefb2a', 'c7935b0e9b42a24286e2b7b3d982022116bb77f8775992547ab500b08aa9a6cb');
INSERT INTO auditEntries VALUES (3, '2027-01-08T15:22:05.253Z', 'scan.created', '2985ab98-a98d-4d68-88b1-b633cbec4c5f', 'c7935b0e9b42a24286e2b7b3d982022116bb77f8775992547ab500b08aa9a6cb', '5f4a6c8533c2f282edc87e288e01304190d6cce41ac2bf004b9a075187b3bcca');
INSERT INTO auditEntries VALUES (4, '2027-01-08T15:22:06.609Z', 'scan.created', '48b18064-99c9-4611-a7ad-31ca1d6420b3', '5f4a6c8533c2f282edc87e288e01304190d6cce41ac2bf004b9a075187b3bcca', 'e7853a003a73cd1c5a3265851a9056a4c81e57ff77bfe95065a83cb2c1f311b5');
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
INSERT INTO aiAnalyses VALUES (1, '94764dfa-4f67-4693-9fb0-d577a245ded7', '39547-6029009-845164754-2198830294', '39547-6029009-845164754-2198830294', 'file:///cache/ImagePicker/1.png', 57, 'uncertain', '2027-01-08T15:22:08.213Z', NULL, NULL, '[{"name":"exif","weight":0.65,"value":0.4,"finding":"missing","params":{"generator":null}},{"name":"camera","weight":0.15,"value":1,"finding":"missing"},{"name":"resolution","weight":0.08,"value":1,"finding":"generatorSize","params":{"width":1024,"height":1024}},{"name":"noise","weight":0.03,"value":0.76,"finding":"high"},{"name":"edges","weight":0.03,"value":0.25,"finding":"low"},{"name":"color","weight":0.03,"value":0.53,"finding":"high"},{"name":"format","weight":0.03,"value":1,"finding":"png"}]');
CREATE INDEX scansByVerdict ON scans (verdict);
CREATE INDEX scansByCreatedAt ON scans (createdAt);
CREATE INDEX scansByProductId ON scans (productId) WHERE productId IS NOT NULL;
CREATE INDEX payeesByKey ON payees (payeeKey);
CREATE TRIGGER deleteUnreferencedProduct AFTER DELETE ON scans
  WHEN OLD.productId IS NOT NULL AND NOT EXISTS (SELECT 1 FROM scans WHERE productId = OLD.productId)
  BEGIN
    DELETE FROM products WHERE barcode = OLD.productId;
  END;
CREATE TRIGGER rejectAuditUpdate BEFORE UPDATE ON auditEntries
  BEGIN SELECT RAISE(ABORT, 'auditEntries is append-only'); END;
CREATE TRIGGER rejectAuditDelete BEFORE DELETE ON auditEntries
  BEGIN SELECT RAISE(ABORT, 'auditEntries is append-only'); END;
CREATE TRIGGER rejectAuditReplace BEFORE INSERT ON auditEntries
  WHEN NEW.seq <= (SELECT max(seq) FROM auditEntries)
  BEGIN SELECT RAISE(ABORT, 'auditEntries is append-only'); END;
CREATE INDEX aiAnalysesByFingerprint ON aiAnalyses (fingerprint);
CREATE INDEX aiAnalysesByScore ON aiAnalyses (score DESC);
CREATE INDEX aiAnalysesByVerdict ON aiAnalyses (verdict, score DESC);
PRAGMA user_version = 5;
