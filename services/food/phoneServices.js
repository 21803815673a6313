/** Android needs no decoder: expo-camera reads barcodes from photos there. See phoneServices.ios.js. */
export function createFoodPhoneServices() {
  return {};
}
