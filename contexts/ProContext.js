export function ProProvider({ children }) {
  return children;
}
export function usePro() {
  return { isPro: false, requestPro: async () => true, runWithPaywall: (action) => action() };
}
