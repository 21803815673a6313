export function ClinicalSettings() {
  return null;
}
