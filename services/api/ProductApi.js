export function createProductApi() {
  return {};
}
