import { parseSettings } from '../../../server/settings.js';

const DATABASE_URL = 'postgres://wary:secret@db.example.com:5432/wary';

test('only DATABASE_URL is required, and no proxy is trusted by default', () => {
  expect(parseSettings({ DATABASE_URL })).toMatchObject({ DATABASE_URL, PORT: 4000, TRUSTED_PROXY_COUNT: 0 });
});

test('an empty variable takes its default', () => {
  expect(parseSettings({ DATABASE_URL, PORT: '' }).PORT).toBe(4000);
});

test('a database on a Unix socket is accepted', () => {
  const socketUrl = 'postgresql:///wary?host=/var/run/postgresql';

  expect(parseSettings({ DATABASE_URL: socketUrl }).DATABASE_URL).toBe(socketUrl);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'localhost:5432'],
  ['DATABASE_URL', 'mysql://db.example.com/wary'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['LISTEN_ADDRESS', 'everywhere'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['MAX_CERTIFICATE_LOOKUPS', '1.5'],
  ['LOG_LEVEL', 'verbose'],
])('the error names %s when it is %p', (name, value) => {
  expect(() => parseSettings({ DATABASE_URL, [name]: value })).toThrow(name);
});

test('the error does not quote the database password', () => {
  const parseBadUrl = () => parseSettings({ DATABASE_URL: 'mysql://wary:secret@db.example.com/wary' });

  expect(parseBadUrl).toThrow(expect.objectContaining({ message: expect.not.stringContaining('secret') }));
});
