export function createClinicalPhoneServices() {
  return {};
}
