export function createSafeBrowser() {
  return {};
}
