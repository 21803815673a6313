import { getRequestUrl } from '@wary/core/browser';
import { parseLink } from '@wary/core/verdict';
import { useRef } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

const BLANK_URL = 'about:blank';

const SANDBOX_PROPS = {
  // The library opens any URL outside this list in another app, without asking onShouldStartLoadWithRequest.
  originWhitelist: ['*'],
  incognito: true,
  cacheEnabled: false,
  domStorageEnabled: false,
  thirdPartyCookiesEnabled: false,
  saveFormDataDisabled: true,
  setSupportMultipleWindows: false,
  allowsLinkPreview: false,
  dataDetectorTypes: ['none'],
  mediaCapturePermissionGrantType: 'deny',
  // On iOS, the presence of this handler cancels downloads.
  onFileDownload: () => {},
};

function buildFragmentScript(hash) {
  return `history.pushState(null, '', ${JSON.stringify(hash)});
    dispatchEvent(new PopStateEvent('popstate'));
    dispatchEvent(new HashChangeEvent('hashchange'));
    document.getElementById(decodeURIComponent(location.hash.slice(1)))?.scrollIntoView();
    true;`;
}

/**
 * Shows `html` and never navigates: each attempt goes to `onNavigate(url)` instead.
 * iOS reads `javaScriptEnabled` once, so the caller remounts this when `isJavaScriptOn` changes.
 */
export function SandboxWebView({ html, link, label, isJavaScriptOn, onNavigate, onMessage, onFailure }) {
  const webViewRef = useRef(null);
  // Only iOS asks before it loads `html`. A later request for the same URL would come from the network.
  const isInitialRequestPending = useRef(Platform.OS === 'ios');
  const baseUrl = isJavaScriptOn ? getRequestUrl(link) + link.hash : BLANK_URL;

  function shouldStartLoad({ url, isTopFrame }) {
    const requestedLink = parseLink(url);
    const isSameDocument =
      isJavaScriptOn && requestedLink !== null && getRequestUrl(requestedLink) === getRequestUrl(link);
    const isInitialRequest = isInitialRequestPending.current;
    isInitialRequestPending.current = false;

    // With JavaScript off, this is the initial load or a jump to one of its fragments.
    if (url.startsWith(BLANK_URL)) return !isJavaScriptOn;
    if (isInitialRequest && isJavaScriptOn) return requestedLink?.host === link.host;

    if (isSameDocument && url.includes('#')) {
      webViewRef.current.injectJavaScript(buildFragmentScript(requestedLink.hash));
    } else if (isTopFrame !== false) {
      onNavigate(url);
    }
    return false;
  }

  function verifyLoadedUrl({ nativeEvent }) {
    const loadedLink = parseLink(nativeEvent.url);
    const isOwnDocument = !loadedLink || (isJavaScriptOn && loadedLink.host === link.host);
    if (!isOwnDocument) onFailure();
  }

  return (
    <WebView
      {...SANDBOX_PROPS}
      ref={webViewRef}
      accessibilityLabel={label}
      source={{ html, baseUrl }}
      javaScriptEnabled={isJavaScriptOn}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onLoadStart={verifyLoadedUrl}
      onOpenWindow={({ nativeEvent }) => onNavigate(nativeEvent.targetUrl)}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onFailure}
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
    />
  );
}
