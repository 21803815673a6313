import { createField, createSecretField, createTranslatedField } from './fields.js';
import { parseKeyValueRecord } from './keyValueRecord.js';

// T:ADB pairs a debugger with the phone, and is read as an access code.
const PREFIX = /^wifi:(?!t:adb;)/i;
const QUOTED_VALUE = /^".*"$/;
const EFFECT_BY_SECURITY = { open: 'openNetwork', wep: 'weakNetwork' };

function getSecurity({ getValue }) {
  const type = getValue('T').trim().toUpperCase();
  if (/EAP|ENTERPRISE|802\.?1X/.test(type) || getValue('E')) return 'enterprise';
  if (type.includes('WEP')) return 'wep';
  if (/^(?:NOPASS|NONE|OPEN)$/.test(type) || (!type && !getValue('P'))) return 'open';
  // Bit 0 of R, the transition-disable mask, forbids falling back to WPA2.
  if (parseInt(getValue('R'), 16) & 1) return 'wpa3Only';
  if (/SAE|WPA3/.test(type)) return 'wpa3';
  if (/WPA|PSK/.test(type)) return 'wpa';
  // Phones join without encryption when the type is missing, even if the code has a password.
  return type && getValue('P') ? 'otherSecurity' : 'open';
}

export function readWifi(text) {
  if (!PREFIX.test(text)) return null;
  const record = parseKeyValueRecord(text.replace(PREFIX, ''));
  const { entries, getValue } = record;
  if (!entries.some(({ key }) => key === 'S' || key === 'P')) return null;

  const [networkName, password] = [getValue('S'), getValue('P')];
  const security = getSecurity(record);
  const hasQuotes = QUOTED_VALUE.test(networkName) || QUOTED_VALUE.test(password);
  return {
    payloadType: 'wifi',
    kind: 'wifi',
    title: networkName,
    effect: EFFECT_BY_SECURITY[security] ?? 'ordinary',
    fields: [
      createField('network', networkName),
      createTranslatedField('security', security),
      createField('signInMethod', [getValue('E'), getValue('PH2')].filter(Boolean).join(' · ')),
      createField('identity', getValue('I')),
      createField('anonymousIdentity', getValue('A') || getValue('AI')),
      createSecretField('password', password),
      createTranslatedField('hiddenNetwork', /^(?:true|1|yes)$/i.test(getValue('H')) && 'yes'),
      createTranslatedField('note', hasQuotes && 'quotesKept'),
    ],
    // Networks are often named after a site, so only an address with its scheme counts as a link.
    linkableText: entries
      .filter((entry) => entry.key !== 'P' && entry.text.includes('://'))
      .map((entry) => entry.text)
      .join('\n'),
  };
}
