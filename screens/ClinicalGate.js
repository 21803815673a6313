export function ClinicalGate({ children }) {
  return children;
}
