export function createAiImagePhoneServices() {
  return {};
}
