import { render, screen } from '@testing-library/react-native';
import { parseLink } from '@wary/core/verdict';
import { Platform } from 'react-native';

import { SandboxWebView } from '../../../services/browser/SandboxWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PAGE_URL = 'https://example.org/menu';

function renderView({ platform = 'ios', isJavaScriptOn = false } = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onNavigate: jest.fn(), onMessage: jest.fn(), onFailure: jest.fn() };
  const injectJavaScript = jest.fn();
  render(
    <SandboxWebView
      html="<p>Menu</p>"
      link={parseLink(PAGE_URL)}
      label="Page"
      isJavaScriptOn={isJavaScriptOn}
      {...handlers}
    />,
    { createNodeMock: () => ({ injectJavaScript }) },
  );
  const { props } = screen.getByLabelText('Page');
  const requestLoad = (url) => props.onShouldStartLoadWithRequest({ url });
  return { ...handlers, injectJavaScript, props, requestLoad };
}

afterEach(() => jest.restoreAllMocks());

test('the WebView gets the inspected HTML, with scripts, storage and hand-offs off', () => {
  const { props } = renderView();

  expect(props.source).toEqual({ html: '<p>Menu</p>', baseUrl: 'about:blank' });
  expect(props).toMatchObject({
    javaScriptEnabled: false,
    originWhitelist: ['*'],
    incognito: true,
    cacheEnabled: false,
    domStorageEnabled: false,
    thirdPartyCookiesEnabled: false,
    setSupportMultipleWindows: false,
    allowsLinkPreview: false,
    dataDetectorTypes: ['none'],
    mediaCapturePermissionGrantType: 'deny',
    onFileDownload: expect.any(Function),
  });
});

test('JavaScript gives the page its own base URL, and no storage', () => {
  expect(renderView({ isJavaScriptOn: true }).props).toMatchObject({
    javaScriptEnabled: true,
    source: { baseUrl: PAGE_URL },
    incognito: true,
    domStorageEnabled: false,
  });
});

test.each(['https://example.net/', 'tel:+15555550100'])('a load of %s is refused and reported', (url) => {
  const { onNavigate, requestLoad } = renderView();

  expect(requestLoad('about:blank')).toBe(true);
  expect(requestLoad(url)).toBe(false);
  expect(onNavigate.mock.calls).toEqual([[url]]);
});

test('iOS may load the base URL once', () => {
  const { requestLoad } = renderView({ isJavaScriptOn: true });

  expect([requestLoad(PAGE_URL), requestLoad(PAGE_URL)]).toEqual([true, false]);
});

test('Android, which does not ask about the initial load, may never load the base URL', () => {
  expect(renderView({ platform: 'android', isJavaScriptOn: true }).requestLoad(PAGE_URL)).toBe(false);
});

test('a fragment of a scripted page is shown without a load', () => {
  const { injectJavaScript, onNavigate, requestLoad } = renderView({ isJavaScriptOn: true });
  requestLoad(PAGE_URL);

  expect(requestLoad(`${PAGE_URL}#mains`)).toBe(false);
  expect(injectJavaScript).toHaveBeenCalledWith(expect.stringContaining('"#mains"'));
  expect(onNavigate).not.toHaveBeenCalled();
});

test('a new window is reported as a navigation', () => {
  const { onNavigate, props } = renderView();
  props.onOpenWindow({ nativeEvent: { targetUrl: 'https://example.net/' } });

  expect(onNavigate).toHaveBeenCalledWith('https://example.net/');
});

test.each([
  ['about:blank', 0],
  [PAGE_URL, 1],
])('a committed load of %s reports %i failures', (url, expectedCount) => {
  const { onFailure, props } = renderView();
  props.onLoadStart({ nativeEvent: { url } });

  expect(onFailure).toHaveBeenCalledTimes(expectedCount);
});
