export const VERDICT_ICONS = { safe: 'shield-checkmark', suspicious: 'warning', dangerous: 'close-circle' };

const PAYLOAD_ICONS = {
  url: 'globe-outline',
  text: 'document-text-outline',
  wifi: 'wifi',
  emv: 'card-outline',
  payment: 'card-outline',
  bill: 'receipt-outline',
  mandate: 'repeat',
  crypto: 'wallet-outline',
  email: 'mail-outline',
  sms: 'chatbubble-outline',
  phone: 'call-outline',
  serviceCode: 'keypad-outline',
  location: 'location-outline',
  event: 'calendar-outline',
  twoStep: 'key-outline',
  healthCard: 'medkit-outline',
  vcard: 'person-outline',
  product: 'barcode-outline',
  other: 'qr-code-outline',
};

export function getPayloadIcon(payloadKind, payloadType) {
  return PAYLOAD_ICONS[payloadKind] ?? PAYLOAD_ICONS[payloadType];
}
