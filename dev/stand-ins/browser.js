export function createBrowserStandIns() {
  return {};
}
