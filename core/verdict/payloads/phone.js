import { decodePercentEscapes } from '../percentEncoding.js';
import { createMonospaceField } from './fields.js';

const PREFIX = /^(?:tel|telprompt|callto):\/*/i;
const BARE_SERVICE_CODE = /^[*#]{1,4}\d[\d*#+]*#$/;
// Digits, separators and pauses, then optional keypad letters (1-800-FLOWERS) and RFC 3966 parameters.
const DIAL_STRING = /^[\s+*#(]*\d[\dA-Zpwx +*#(),./-]*(?:;[\w=+*#.;,-]*)?$/;

// GSM registration and activation (21, 61, 62, 67, 002, 004), Jio's codes, then North American ones.
const CALL_FORWARDING = /^(?:\*{1,2}(?:21|6[127]|00[24]|40[1359])[*#]|\*(?:68|7[12]|9[02])#?\+?\d{7}|72#)/;
const FACTORY_RESET = /^(?:\*2767\*3855#|(?:\*#){1,2}7780#)/;
const SERVICE_CODE = /^(?:\d{0,4}[*#]|\+?\d+\*[\d*]*#)/;

/** What dialling `number` does: 'ordinary', 'serviceCode', 'callForwarding' or 'factoryReset'. */
export function getDialEffect(number) {
  const keys = decodePercentEscapes(number)
    .replace(/[^\d*#+,;]/g, '')
    .replace(/^[+,;]+(?=[*#])/, '');
  if (FACTORY_RESET.test(keys)) return 'factoryReset';
  if (!SERVICE_CODE.test(keys)) return 'ordinary';
  return CALL_FORWARDING.test(keys) ? 'callForwarding' : 'serviceCode';
}

export function readPhone(text) {
  if (!PREFIX.test(text) && !BARE_SERVICE_CODE.test(text)) return null;
  const number = decodePercentEscapes(text.replace(PREFIX, '')).normalize('NFKC').trim();
  const effect = getDialEffect(number);
  if (effect === 'ordinary' && !DIAL_STRING.test(number)) return null;

  return {
    kind: effect === 'ordinary' ? 'phone' : 'serviceCode',
    title: number,
    effect,
    fields: [createMonospaceField('number', number)],
    linkableText: number,
    openTarget: { app: 'dialler', url: `tel:${number.replace(/[\s/]/g, '').replace(/#/g, '%23')}` },
  };
}
