export async function startSampleCodes() {
  return {};
}
