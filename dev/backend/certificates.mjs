export async function startSampleCertificates() {
  return {};
}
