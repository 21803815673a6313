export function createFoodStandIns() {
  return {};
}
