import { createMonospaceField, createSecretField } from './fields.js';

// `prefix` matches the part that identifies the code and may be saved. All that follows it is secret.
// It also matches the saved form, which is the prefix alone or followed by "#".
// Each kind is also the name of its effect.
const ACCESS_CODES = [
  { kind: 'deviceLinking', variant: 'Signal', prefix: /^(?:sgnl:\/*(?:linkdevice|rereg)|tsdevice:\/*)/i },
  { kind: 'deviceLinking', variant: 'Telegram', prefix: /^tg:\/*login/i },
  { kind: 'deviceLinking', variant: 'WhatsApp', prefix: /^[1-3]@(?=$|#|[\w+/=-]+(?:,[\w+/=-]+){2})/ },
  { kind: 'passkey', prefix: /^fido:\/+/i },
  { kind: 'twoStepExport', prefix: /^otpauth-migration:\/*/i },
  { kind: 'walletConnection', variant: 'WalletConnect', prefix: /^wc:[\w-]+@\d/i },
  { kind: 'walletConnection', variant: 'WalletConnect', prefix: /^[a-z][\w+-]*:\/\/wc\?uri=/i },
  { kind: 'walletConnection', variant: 'TON Connect', prefix: /^tc:\/\//i },
  { kind: 'esim', prefix: /^(?:lpa:1\$|1\$(?=[\w-]+\.[\w.-]+\$))([\w.:-]*)\$?/i },
  { kind: 'devicePairing', variant: 'ADB', prefix: /^wifi:t:adb;/i },
  { kind: 'devicePairing', variant: 'Matter', prefix: /^MT:(?=$|#|[\dA-Z.-]{19,}$)/ },
  { kind: 'devicePairing', variant: 'HomeKit', prefix: /^x-hm:\/\//i },
  { kind: 'vpn', prefix: /^(?:ssr?|vmess|vless|trojan|hysteria2?|hy2|tuic|wireguard):\/\//i },
  { kind: 'vpn', variant: 'WireGuard', prefix: /^\[interface\](?=$|#|[^]*\bprivatekey\b)/i },
];

/** The content of a code that grants access. Only `redactedText` is saved. */
export function createAccessContent({ kind, variant = null }, { redactedText, secret, server }) {
  return {
    kind,
    variant,
    effect: kind,
    title: variant ?? server ?? '',
    fields: [createMonospaceField('server', server), createSecretField('accessCode', secret)],
    redactedText,
  };
}

export function readAccessCode(text) {
  const accessCode = ACCESS_CODES.find(({ prefix }) => prefix.test(text));
  if (!accessCode) return null;
  const [redactedText, server] = accessCode.prefix.exec(text);
  return createAccessContent(accessCode, { redactedText, secret: text.slice(redactedText.length), server });
}
