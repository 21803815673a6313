export function createClinicalStandIns() {
  return {};
}
