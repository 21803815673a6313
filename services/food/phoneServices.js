export function createFoodPhoneServices() {
  return {};
}
