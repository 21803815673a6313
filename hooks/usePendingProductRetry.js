export function usePendingProductRetry() {
  return undefined;
}
