import { toBuffer } from 'bwip-js/node';

const ENCODER_BY_SYMBOLOGY = { qr: 'qrcode', ean13: 'ean13', ean8: 'ean8', upc_a: 'upca', upc_e: 'upce' };

/** Resolves to a PNG of `payload`, black on white with a quiet zone. */
export function renderCodePng(payload, symbology = 'qr') {
  return toBuffer({
    bcid: ENCODER_BY_SYMBOLOGY[symbology],
    text: payload,
    scale: 3,
    padding: 12,
    backgroundcolor: 'FFFFFF',
  });
}

export async function renderCodeDataUrl(payload, symbology) {
  return `data:image/png;base64,${(await renderCodePng(payload, symbology)).toString('base64')}`;
}
