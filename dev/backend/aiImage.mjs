export async function startSamplePhotos() {
  return {};
}
