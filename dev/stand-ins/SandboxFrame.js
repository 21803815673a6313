import { useEffect, useEffectEvent, useState } from 'react';

// The page's frame sits inside this document, whose policy stops it from navigating. A srcdoc frame is exempt.
const HOST_DOCUMENT = `<!doctype html><meta http-equiv="Content-Security-Policy" content="frame-src 'none'">
  <style>html, body, iframe { display: block; width: 100%; height: 100%; margin: 0; border: 0 }</style>`;

function interceptLinks(pageDocument, onNavigate) {
  pageDocument.addEventListener('click', (event) => {
    const href = event.target.closest('a[href], area[href]')?.getAttribute('href');
    if (!href || event.defaultPrevented) return;
    event.preventDefault();
    if (href.startsWith('#')) pageDocument.getElementById(href.slice(1))?.scrollIntoView();
    else onNavigate(href);
  });
}

const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage({ message }, '*') };
  (${interceptLinks})(document, (url) => parent.postMessage({ url }, '*'));
</script>`;

/** Stands in for the phone's WebView. A frame never gets both scripts and the app's origin. */
export function SandboxFrame({ html, label, isJavaScriptOn, onNavigate, onMessage }) {
  const [hostWindow, setHostWindow] = useState(null);
  const reportEvent = useEffectEvent(({ url, message }) => (url ? onNavigate(url) : onMessage(message)));

  useEffect(() => {
    if (!hostWindow) return undefined;
    const frame = hostWindow.document.createElement('iframe');
    frame.title = label;
    frame.sandbox = isJavaScriptOn ? 'allow-scripts' : 'allow-same-origin';
    frame.srcdoc = isJavaScriptOn ? `<!doctype html>${BRIDGE_SCRIPT}${html}` : html;
    if (!isJavaScriptOn) {
      // Hidden until its links are intercepted.
      frame.style.visibility = 'hidden';
      frame.onload = () => {
        interceptLinks(frame.contentDocument, (url) => reportEvent({ url }));
        frame.style.visibility = 'visible';
      };
    }

    const controller = new AbortController();
    const options = { signal: controller.signal };
    hostWindow.addEventListener('message', ({ data }) => reportEvent(data), options);
    // A browser reveals only the origin of a blocked navigation; the phone's WebView gives the whole URL.
    hostWindow.addEventListener(
      'securitypolicyviolation',
      (event) => reportEvent({ url: event.blockedURI }),
      options,
    );
    hostWindow.document.body.append(frame);
    return () => {
      controller.abort();
      frame.remove();
    };
  }, [hostWindow, html, label, isJavaScriptOn]);

  return (
    <iframe
      title={label}
      srcDoc={HOST_DOCUMENT}
      style={{ flex: 1, minHeight: 0, border: 0, background: 'white', colorScheme: 'light' }}
      onLoad={(event) => setHostWindow(event.target.contentWindow)}
    />
  );
}
