export function createBrowserPhoneServices() {
  return {};
}
