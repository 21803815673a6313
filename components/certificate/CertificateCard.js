export function CertificateCard() {
  return null;
}
