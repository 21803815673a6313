import { createVCard } from './support/codeCases.mjs';
import { getCheck, judgeVerified } from './support/judgeVerified.mjs';

const SITE = 'https://example.com';
const SCRIPT = '<script>alert(1)</script>';

const getStatus = (payload, code) => getCheck(judgeVerified(payload), code).status;

describe('check 9', () => {
  test.each([
    ['mixed case', '<ScRiPt src=x>'],
    ['percent escapes', `${SITE}/?q=${encodeURIComponent(SCRIPT)}`],
    ['double percent escapes', `${SITE}/?q=${encodeURIComponent(encodeURIComponent(SCRIPT))}`],
    ['a malformed escape before it', `${SITE}/?q=%FF%3Cscript%3E`],
    ['named entities', '&lt;script&gt;'],
    ['numeric entities', '&#x3c;script&#62;'],
    ['unicode escapes', '\\u003cscript\\x3e'],
    ['full-width brackets', '＜script＞'],
    ['base64 in a query', `${SITE}/?q=${encodeURIComponent(btoa(SCRIPT))}`],
    ['base64 in a path', `${SITE}/go/${Buffer.from(SCRIPT).toString('base64url')}`],
    ['base64 twice over percent escapes', btoa(btoa(encodeURIComponent(SCRIPT)))],
    ['a folded vCard line', createVCard('NOTE:<scr', ' ipt>')],
    ['a Wi-Fi password', `WIFI:S:a;T:WPA;P:${SCRIPT};;`],
    ['a handler after a slash', '<svg/onload=go>'],
    ['a handler with plus signs for spaces', `${SITE}/?q=%3Cimg+src%3Dx+onerror%3Dgo%3E`],
    ['a handler after a quoted bracket', '<img alt=">" onerror=go>'],
    ['a handler that breaks out of an attribute', `${SITE}/?q=" autofocus onfocus=go`],
    ['a tab inside the scheme', 'java\tscript:go'],
    ['a space after the scheme', 'javascript: alert (1)'],
    ['a script address as a parameter', `${SITE}/?next=javascript%3Avoid%200`],
  ])('fails a script with %s', (_, payload) => {
    expect(getCheck(judgeVerified(payload), 'injection')).toMatchObject({ status: 'fail', floor: 60 });
  });

  test.each([
    `${SITE}/park?zone=4021&utm_content=sign&session_id=7`,
    `${SITE}/?online=1&onload=2&once=x`,
    `${SITE}/wiki/JavaScript:_The_Good_Parts`,
    `${SITE}/?token=${btoa('table 12, seat 4, second floor')}`,
    'JavaScript: The Good Parts (2008)',
    'Skills: CSS, JavaScript: advanced (5 years)',
    'Ana <script@example.com> on <scripture>',
    '1 < 2 and "open" online=yes',
  ])('passes %s', (payload) => expect(getStatus(payload, 'injection')).toBe('pass'));
});

describe('check 10', () => {
  test.each([
    '/App.APK?x=1',
    '/a%2Emobileconfig',
    '/a%252Eexe',
    '/a.exe%20%20.',
    '/a.exe;jsessionid=1',
    '/a.apk/',
    '/a.apk/download',
    '/setup.exe.zip',
    '/bill.pdf.js',
    '/bill%E2%80%AEfdp.exe',
    '/get?file=bill.pdf.exe',
    '/get?response-content-disposition=attachment%3B%20filename%3D%22a.msi%22',
  ])('fails %s', (path) => expect(getStatus(SITE + path, 'executable')).toBe('fail'));

  test.each([
    'https://setup.exe.example.com/',
    'https://example.sh/',
    `${SITE}/menu.pdf`,
    `${SITE}/wiki/Node.js`,
    `${SITE}/a.apk.html`,
    `${SITE}/review/shop.com`,
    `${SITE}/bin/query.exe/en`,
    `${SITE}/search?q=setup.exe`,
    `${SITE}/?from=https://example.sh`,
    `${SITE}/?mail=ana@example.sh`,
  ])('passes %s', (url) => expect(getStatus(url, 'executable')).toBe('pass'));
});

describe('check 8', () => {
  test.each(['paypal.com', 'paypal', 'www.mybank', 'mybank.de:443', 'bank%2Ecom-login', 'paypal.com '])(
    'takes "%s" before the @ for a decoy',
    (userinfo) => {
      expect(getCheck(judgeVerified(`https://${userinfo}@example.com/`), 'credentials')).toMatchObject({
        reason: 'posesAsSite',
        params: { domain: 'example.com' },
      });
    },
  );

  test.each([`${SITE}/@ana`, `${SITE}/?mail=ana@example.org`, `${SITE}\\@paypal.com`, 'ana@example.com'])(
    'passes %s',
    (payload) => expect(getStatus(payload, 'credentials')).toBe('pass'),
  );
});

test.each(['8.8.8.8', '134744072', '0x8.010.2056', '[2606:4700::1]'])('check 2 fails the host %s', (host) => {
  expect(getStatus(`https://${host}/`, 'ip-host')).toBe('fail');
});
