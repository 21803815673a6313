export function createAiImageStandIns() {
  return {};
}
