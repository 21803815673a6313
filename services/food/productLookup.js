export function createProductLookup() {
  return {};
}
