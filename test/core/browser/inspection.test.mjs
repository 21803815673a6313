import { decodeHtml } from '@wary/core/browser/page';

import { readPage } from './readPage.mjs';

const ARTICLE = `<p>${'A sentence about the dishes of the day. '.repeat(20)}</p>`;

describe('password fields', () => {
  test.each([
    '<input type="password">',
    '<INPUT TYPE=PassWord>',
    '<input/type="pass&#119;ord">',
    '<noscript><input type="password"></noscript>',
    '<template><input type="password"></template>',
    '<svg><foreignObject><input type="password"></foreignObject></svg>',
    '<input type="text" autocomplete="current-password">',
  ])('finds one in %s', (html) => {
    expect(readPage(html).hasPasswordField).toBe(true);
  });

  test.each([
    '<input type="search" placeholder="Wi-Fi password">',
    '<!-- <input type="password"> -->',
    '<textarea><input type="password"></textarea>',
  ])('finds none in %s', (html) => {
    expect(readPage(html).hasPasswordField).toBe(false);
  });
});

describe('meta refresh', () => {
  test.each([
    ['0;url=https://example.net/', 'https://example.net/'],
    ["5 ; URL = '/next' ignored", 'https://www.example.org/next'],
    ['0.5,next?a=1&amp;b=2', 'https://www.example.org/menu/next?a=1&b=2'],
    ['600; url=https://example.net/', 'https://example.net/'],
    ['0; url=market://details', 'market://details'],
    ['300', null],
    ['5; url=today', null],
    ['1800; url=/signed-out', null],
    ['url=https://example.net/', null],
  ])('reads %s as %s', (content, expectedTarget) => {
    expect(readPage(`<meta http-equiv="Refresh" content="${content}">`).refreshTarget).toBe(expectedTarget);
  });

  test('follows one inside noscript, against the base URL', () => {
    const html =
      '<base href="https://example.net/a/"><noscript><meta http-equiv=refresh content="0;b"></noscript>';
    expect(readPage(html).refreshTarget).toBe('https://example.net/a/b');
  });
});

describe('hidden destinations', () => {
  test.each([
    ['a script redirect', '<script>location.replace("/next")</script>'],
    [
      'an obfuscated script beside a spinner',
      '<img src="a.gif">Please wait<script>eval(atob("eA=="))</script>',
    ],
    ['an empty page with an external script', '<div id="root"></div><script src="app.js"></script>'],
    ['a form that submits itself', '<body onload="document.forms[0].submit()"><form></form>'],
    [
      'a delayed redirect under long text',
      `${ARTICLE}<script>setTimeout(() => { location = "/next" }, 9)</script>`,
    ],
  ])('%s is hidden', (_name, html) => {
    expect(readPage(html).isDestinationHidden).toBe(true);
  });

  test.each([
    ['a short page without scripts', '<h1>Closed today</h1>'],
    ['a short page with structured data', '<h1>Closed</h1><script type="application/ld+json">{}</script>'],
    ['an article with analytics', `${ARTICLE}<script>track(location.href)</script>`],
    [
      'an article with a button',
      `${ARTICLE}<script>button.onclick = () => { location.href = "/book" }</script>`,
    ],
  ])('%s is not hidden', (_name, html) => {
    expect(readPage(html).isDestinationHidden).toBe(false);
  });
});

describe('decodeHtml', () => {
  test.each([
    ['the header', 'text/html; charset="Shift_JIS"', '\x8e\xf5\x8e\x69', '寿司'],
    ['a meta charset', 'text/html', '<meta charset=gb2312>\xb2\xcb\xb5\xa5', '菜单'],
    [
      'a meta content type',
      'text/html',
      '<meta content="text/html; charset=windows-1251">\xf1\xf3\xef',
      'суп',
    ],
    ['the header before the meta', 'text/html; charset=utf-8', '<meta charset=latin1>caf\xc3\xa9', 'café'],
    ['a byte order mark before the header', 'text/html; charset=latin1', '\xef\xbb\xbfcaf\xc3\xa9', 'café'],
    ['undeclared UTF-8', 'text/html', 'caf\xc3\xa9', 'café'],
    ['undeclared Windows-1252', 'text/html', 'caf\xe9 \x805', 'café €5'],
    ['UTF-8 under an unknown label', 'text/html; charset=constructor', 'caf\xc3\xa9', 'café'],
  ])('uses %s', (_name, contentType, binaryText, expectedText) => {
    const bytes = Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
    expect(decodeHtml(bytes, new Headers({ 'content-type': contentType }))).toContain(expectedText);
  });
});
