export const VERDICT_ICONS = { safe: 'shield-checkmark', suspicious: 'warning', dangerous: 'close-circle' };

const PAYLOAD_ICONS = {
  url: 'globe-outline',
  text: 'document-text-outline',
  wifi: 'wifi',
  emv: 'card-outline',
  vcard: 'person-outline',
  product: 'barcode-outline',
  other: 'qr-code-outline',
};

export function getPayloadIcon(payloadKind, payloadType) {
  return PAYLOAD_ICONS[payloadKind] ?? PAYLOAD_ICONS[payloadType];
}
