export function ProductChip() {
  return null;
}
