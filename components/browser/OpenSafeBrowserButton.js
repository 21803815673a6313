export function OpenSafeBrowserButton() {
  return null;
}
