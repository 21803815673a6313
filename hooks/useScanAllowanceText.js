export function useScanAllowanceText() {
  return null;
}
