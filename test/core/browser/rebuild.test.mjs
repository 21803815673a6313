import { renderDocument } from '@wary/core/browser';
import * as fc from 'fast-check';
import { parse } from 'parse5';

import { readPage } from './readPage.mjs';

const FORBIDDEN_ELEMENTS = /^(script|iframe|frame|meta|link|base|object|embed|animate|set|foreignObject)$/;
const FORBIDDEN_ATTRIBUTES = /^(on.*|download|target|action|formaction|srcdoc|contenteditable)$/;
const FRAGMENTS = [
  ...'script style svg math title textarea select noscript template iframe table xmp foreignObject mtext p'
    .split(' ')
    .flatMap((name) => [`<${name}>`, `</${name}>`]),
  ...['<!--', '-->', '<![CDATA[', ']]>', '<', '>', '"', "'", '=', '/', ' ', '\0', '&lt;', '&quot;', '&'],
  '<a title="',
  '<img src=x onerror=run()>',
  '&lt;img src=x onerror=run()&gt;',
  '<a href=" java\tscript:run()" download>',
  '<a xlink:href="javascript:run()">',
  '<meta http-equiv=refresh content="0;/next">',
  '<input type=password>',
  '<link rel=stylesheet href=a.css media="</style><script>">',
];
const markupArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 14, size: 'max' })
  .map((parts) => parts.join(''));

/** Parses as a browser does, with a different parser from the app's, and lists whatever could act. */
function findActiveContent(node) {
  const attributes = node.attrs ?? [];
  const isEnabledInput = node.tagName === 'input' && !attributes.some(({ name }) => name === 'disabled');
  const isActiveAttribute = ({ name, value }) =>
    FORBIDDEN_ATTRIBUTES.test(name) || (name === 'href' && !/^(https?:|#)/.test(value));
  return [
    ...(FORBIDDEN_ELEMENTS.test(node.tagName) || isEnabledInput ? [node.tagName] : []),
    ...attributes.filter(isActiveAttribute),
    ...((node.content ?? node).childNodes ?? []).flatMap(findActiveContent),
  ];
}

const getResourceUrls = (html) => readPage(html).resourceTable.resources.map(({ link }) => link.href);

describe('sanitised markup', () => {
  test.each([
    ['<p class="a" onclick="run()">Fish &amp; chips<br></p>', '<p class="a">Fish &amp; chips<br></p>'],
    ['<a href="../a?b=1&c=2" download>A</a>', '<a href="https://www.example.org/a?b=1&amp;c=2">A</a>'],
    ['<a href="today#mains">Mains</a>', '<a href="#mains">Mains</a>'],
    ['<a href="intent://open">App</a>', '<a>App</a>'],
    ['<noscript><b>Menu</b></noscript><script>run()</script>', '<b>Menu</b>'],
    ['<textarea>Note</textarea>', '<textarea disabled>Note</textarea>'],
    ['<style>ul > li { color: red }</style>', '<style>ul > li { color: red }</style>'],
    ['<iframe src="//example.net/a">B</iframe>', '<a href="https://example.net/a">example.net/a</a> '],
    ['<constructor __proto__="a">Text</constructor>', 'Text'],
  ])('rebuilds %s', (html, expectedMarkup) => {
    expect(readPage(html).sanitizedMarkup).toBe(expectedMarkup);
  });

  test('holds no active content, however the input is nested or cut off', () => {
    const property = fc.property(markupArbitrary, (html) => {
      const document = parse(readPage(html).sanitizedMarkup, { scriptingEnabled: false });
      expect(findActiveContent(document)).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 3000 });
  });

  test('does not depend on where the input is split', () => {
    const property = fc.property(markupArbitrary, fc.nat(80), (html, index) => {
      expect(readPage(html.slice(0, index), html.slice(index)).sanitizedMarkup).toBe(
        readPage(html).sanitizedMarkup,
      );
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test('a page nested past the depth limit is refused', () => {
  expect(() => readPage('<div>'.repeat(5001))).toThrow('nested deeper than 5000');
});

describe('resources', () => {
  test.each([
    '<img src="/a">',
    '<img src="http://www.example.org/a">',
    '<img src="data:image/gif;base64,AA==" data-src="/a">',
    '<img srcset="/a 1x, /b 2x">',
    '<link rel="stylesheet" href="/a"><link rel="icon" href="/b">',
    '<style>@import "/a"; @font-face { src: url(/font.woff2) }</style>',
    '<p style="background: URL( &quot;/a&quot; )">',
  ])('%s names one resource', (html) => {
    expect(getResourceUrls(html)).toEqual(['https://www.example.org/a']);
  });

  test.each(['http://192.168.1.1/a', '//0x7f.1/a', '//[::1]/a', '//router/a', 'file:///a', ''])(
    'an image at "%s" is not requested',
    (source) => {
      expect(getResourceUrls(`<img src="${source}">`)).toEqual([]);
    },
  );

  test('at most 60 images are requested', () => {
    const html = Array.from({ length: 100 }, (_value, index) => `<img src="${index}.png">`).join('');
    expect(getResourceUrls(html)).toHaveLength(60);
  });

  test('a stylesheet that imports itself is inlined once', () => {
    const { resourceTable, sanitizedMarkup } = readPage('<link rel="stylesheet" href="/a.css">');
    const [stylesheet] = resourceTable.resources;
    resourceTable.setStylesheet(
      stylesheet,
      Uint8Array.from(Buffer.from('@import "a.css";')),
      new Headers(),
      stylesheet.link.href,
    );

    expect(resourceTable.inlineResources(sanitizedMarkup)).toContain(btoa('@import url(data:,);'));
  });

  test('a repeated image cannot grow the document without bound', () => {
    const page = readPage('<img src="a.png">'.repeat(1000));
    page.resourceTable.setImage(page.resourceTable.resources[0], new Uint8Array(1_000_000), 'image/png');

    expect(renderDocument(page, { isJavaScriptOn: false }).length).toBeLessThan(10_100_000);
  });
});

describe('the content policy', () => {
  function getPolicy(html, isJavaScriptOn) {
    const [head] = parse(renderDocument(readPage(html), { isJavaScriptOn })).childNodes[1].childNodes;
    return head.childNodes[1].attrs.find(({ name }) => name === 'content').value;
  }

  test('allows no network access with JavaScript off', () => {
    expect(getPolicy('<img src="a.png">', false)).toBe(
      "default-src 'none'; form-action 'none'; base-uri 'none'; img-src data:; style-src 'unsafe-inline' data:",
    );
  });

  test('allows only the site and the public origins that it names with JavaScript on', () => {
    const html = '<script src="//cdn.example.net/a.js"></script><script src="//10.0.0.1/b.js"></script>';
    expect(getPolicy(html, true).split('; ')).toContain(
      'connect-src https://www.example.org https://example.org https://*.example.org https://cdn.example.net',
    );
  });
});
