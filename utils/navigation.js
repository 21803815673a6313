import { router } from 'expo-router';

export function closeScreen() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Routes carry the id of a scan, never its payload. */
export function getScanRoute(scan) {
  return scan.kind === 'qr' ? `/verdict/${scan.id}` : `/product/${scan.id}`;
}
