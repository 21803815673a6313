export function createSubscription() {
  return {};
}
