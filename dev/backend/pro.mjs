export async function startSampleStore() {
  return {};
}
