export function createEntitlementApi() {
  return {};
}
