export function parseBarcode() {
  return null;
}
