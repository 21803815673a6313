export function createClinicalMode() {
  return {};
}
