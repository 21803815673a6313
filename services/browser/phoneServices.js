import { fetch } from 'expo/fetch';

import { SandboxWebView } from './SandboxWebView';

export function createBrowserPhoneServices() {
  // Unlike a browser's fetch, expo/fetch returns the real 3xx response for `redirect: 'manual'`.
  return { fetchHop: fetch, PageView: SandboxWebView };
}
