export function createImageChecker() {
  return {};
}
