export function findPhi() {
  return [];
}
export function maskPhi(text) {
  return text;
}
export function createPhiMasker() {
  return (text) => text;
}
