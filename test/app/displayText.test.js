import { getText } from '../../locales';
import { escapeInvisibleCharacters } from '../../utils/displayText';
import { findDomainRange } from '../../utils/domainRange';
import { splitHostRuns } from '../../utils/hostRuns';
import { formatMoney } from '../../utils/money';

test.each([
  ['menu\u202Efdp.exe', 'menu‹U+202E›fdp.exe'],
  ['pay\u200Bpal', 'pay‹U+200B›pal'],
  ['Café\r\n最佳', 'Café\r\n最佳'],
])('escapeInvisibleCharacters(%j) is %j', (text, expectedText) => {
  expect(escapeInvisibleCharacters(text)).toBe(expectedText);
});

test.each([
  ['https://www.example.com/example.com', 12],
  ['HTTPS://EXAMPLE.COM:8443/', 8],
  ['https://example.com@example.com/', 20],
  ['www.example.com/menu', 4],
])('findDomainRange locates the host of %s', (url, start) => {
  expect(findDomainRange(url, 'example.com')).toEqual({ start, end: start + 'example.com'.length });
});

test('findDomainRange does not take the text before "@" for the host', () => {
  expect(findDomainRange('https://example.com@example.net/', 'example.com')).toBeNull();
});

test('splitHostRuns separates the marked characters of the domain', () => {
  const link = { domain: 'paypa1.top', disguise: { displayHost: 'www.paypa1.top', markedIndexes: [9] } };

  expect(splitHostRuns(link).domainRuns).toEqual([
    { text: 'paypa', isMarked: false },
    { text: '1', isMarked: true },
    { text: '.top', isMarked: false },
  ]);
});

test.each([
  ['18.5', 'BRL', 'R$18.50'],
  ['1200', 'JPY', '¥1,200'],
  ['1.005', 'EUR', '€1.005'],
  ['0.00012345', 'BTC', '0.00012345 BTC'],
  ['-5', 'EUR', '-5 EUR'],
  ['12', null, '12'],
])('formatMoney(%j, %j) is %j', (amount, currency, expectedText) => {
  expect(formatMoney(amount, currency)).toBe(expectedText);
});

test.each(['%{status}', '{{reason}}', "$& $' $$", '_#$#_'])(
  'getText keeps the scanned text %j literal',
  (title) => {
    expect(getText('verdict.checkLabel', { title, status: 'Passed', reason: 'Fine.' })).toBe(
      `${title}: Passed. Fine.`,
    );
  },
);
