export function PhiBanner() {
  return null;
}
