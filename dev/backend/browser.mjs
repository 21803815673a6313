export async function startSampleSites() {
  return {};
}
