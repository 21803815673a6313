export async function startSampleProducts() {
  return {};
}
