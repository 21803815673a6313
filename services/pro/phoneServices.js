export function createProPhoneServices() {
  return {};
}
