import { createAuthority, getDateInDays, issueCertificate } from '../../../dev/pki/index.mjs';
import {
  SAMPLE_ADDRESSES,
  createConnector,
  createResolver,
  startLoopbackNetwork,
} from '../../../dev/pki/loopbackNetwork.mjs';
import { createCertificateReader } from '../../../server/certificates/reader.js';

const HOST = 'shop.example.com';
const EXPIRED_DATES = { notBefore: getDateInDays(-20), notAfter: getDateInDays(-10) };
const { root, intermediate } = await createAuthority('Test Trust');

function issueLeaf(options) {
  return issueCertificate({ subject: { CN: HOST }, hostNames: [HOST], issuer: intermediate, ...options });
}

/** Serves `chain` on loopback and reads it as the certificate of HOST. */
async function readChain(chain, readerOptions = { trustedRoots: [root.pem] }) {
  const network = await startLoopbackNetwork(() => chain);
  const readCertificate = createCertificateReader({
    resolver: createResolver(() => [SAMPLE_ADDRESSES.healthy]),
    connectSocket: createConnector(network.portsByAddress),
    ...readerOptions,
  });
  return readCertificate(HOST, new AbortController().signal).finally(network.close);
}

async function readLeaf(options) {
  return readChain([await issueLeaf(options), options.issuer ?? intermediate]);
}

test("the dates are the leaf's own", async () => {
  const dates = { notBefore: new Date('2020-02-03T04:05:06Z'), notAfter: new Date('2060-07-08T09:10:11Z') };

  expect(await readLeaf(dates)).toMatchObject({
    validFrom: '2020-02-03T04:05:06.000Z',
    validTo: '2060-07-08T09:10:11.000Z',
  });
});

test.each([
  [
    'non-ASCII text',
    { C: 'JP', O: '株式会社 Müller, "A+B"' },
    { country: 'JP', org: '株式会社 Müller, "A+B"' },
  ],
  ['repeated attributes', { C: ['DE', 'FR'], O: ['First', 'Second'] }, { country: 'DE', org: 'First' }],
  ['a lower-case country', { C: 'de', O: 'Shop' }, { country: 'DE' }],
  ['a malformed country', { C: 'Germany', O: 'Shop' }, { country: null }],
  ['a blank organization', { O: '  ' }, { org: null }],
  ['an oversized organization', { O: 'a'.repeat(2000) }, { org: 'a'.repeat(128) }],
  ['no attributes', {}, { country: null, org: null }],
])('a subject with %s is read', async (_description, subject, expectedMembers) => {
  expect(await readLeaf({ subject })).toMatchObject({ valid: true, ...expectedMembers });
});

test('an issuer without an organization is named by its common name', async () => {
  const issuer = await issueCertificate({ subject: { CN: 'R3' }, issuer: root, isAuthority: true });

  expect(await readLeaf({ issuer })).toMatchObject({ valid: true, issuer: 'R3' });
});

test.each([
  ['*.example.com', null],
  ['example.com', 'wrong-name'],
  ['*.shop.example.com', 'wrong-name'],
])('a certificate for %s has the reason %p', async (hostName, reason) => {
  expect(await readLeaf({ hostNames: [hostName] })).toMatchObject({ valid: reason === null, reason });
});

test('an expired self-signed certificate is reported as self-signed', async () => {
  const leaf = await issueLeaf({ issuer: null, ...EXPIRED_DATES });

  expect(await readChain([leaf])).toMatchObject({ valid: false, reason: 'self-signed' });
});

test.each([
  ['wrong-name', { hostNames: ['other.example.net'] }],
  ['expired', EXPIRED_DATES],
])('a missing intermediate does not hide that a certificate is %s', async (reason, options) => {
  expect(await readChain([await issueLeaf(options)])).toMatchObject({ valid: false, reason });
});

test('an expired intermediate makes a current leaf untrusted', async () => {
  const options = { subject: { CN: 'Old' }, issuer: root, isAuthority: true, ...EXPIRED_DATES };

  expect(await readLeaf({ issuer: await issueCertificate(options) })).toMatchObject({ reason: 'untrusted' });
});

test("a leaf signed by another site's leaf is untrusted", async () => {
  const otherLeaf = await issueLeaf({ subject: { CN: 'other.example.net' } });
  const chain = [await issueLeaf({ issuer: otherLeaf }), otherLeaf, intermediate];

  expect(await readChain(chain)).toMatchObject({ valid: false, reason: 'untrusted' });
});

test("a root that the site supplies under a trusted root's name is not trusted", async () => {
  const forgedAuthority = await createAuthority('Test Trust');
  const leaf = await issueLeaf({ issuer: forgedAuthority.intermediate });

  const certificate = await readChain([leaf, forgedAuthority.intermediate, forgedAuthority.root]);

  expect(certificate).toMatchObject({ valid: false, reason: 'untrusted' });
});

test('the default roots do not include the test authority', async () => {
  const certificate = await readChain([await issueLeaf(), intermediate], {});

  expect(certificate).toMatchObject({ valid: false, reason: 'untrusted' });
});
