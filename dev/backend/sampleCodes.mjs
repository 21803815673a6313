import escapeHtml from 'escape-html';
import { Router } from 'express';

import { renderCodeDataUrl } from '../renderCode.mjs';
import { ALTERED_PIX_CODE, PIX_CODE, SWAPPED_PIX_CODE } from '../samplePayments.mjs';
import * as browser from './browser.mjs';
import * as certificates from './certificates.mjs';
import * as food from './food.mjs';

const CODES_BY_SECTION = {
  Verdicts: [
    { label: 'Safe: a well-known site', payload: 'https://www.paypal.com/us/home' },
    { label: 'Suspicious: a short link', payload: 'https://bit.ly/3xAmPle' },
    { label: 'Dangerous: a brand lookalike', payload: 'https://paypa1-login.top/verify?id=48' },
    { label: 'Dangerous: a script', payload: 'https://example.com/?q=<script>alert(1)</script>' },
    { label: 'Dangerous: call forwarding', payload: 'tel:**21*2025550123%23' },
  ],
  Payments: [
    { label: 'An intact payment code', payload: PIX_CODE },
    { label: 'A swapped sticker: scan it after the intact one', payload: SWAPPED_PIX_CODE },
    { label: 'One digit altered', payload: ALTERED_PIX_CODE },
  ],
  'Other codes': [
    { label: 'Wi-Fi', payload: 'WIFI:T:WPA;S:Library Guest;P:quiet-please-42;;' },
    {
      label: 'A contact with a link',
      payload: 'MECARD:N:Sample,Ana;TEL:12025550123;URL:https://example.com/ana;;',
    },
    { label: 'Two-step setup', payload: 'otpauth://totp/Example:ana?secret=JBSWY3DPEHPK3PXP&issuer=Example' },
    { label: 'Health information', payload: 'SSN 123-45-6789' },
  ],
  Certificates: certificates.SAMPLE_CODES,
  'Safe browser': browser.SAMPLE_CODES,
  Products: food.SAMPLE_CODES,
};

const PAGE_START = `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>Wary sample codes</title>
<style>
  body { margin: 24px; font-family: system-ui, sans-serif; background: #f9f9f9; }
  section { display: grid; grid-template-columns: repeat(auto-fill, minmax(260px, 1fr)); gap: 24px; }
  figure { margin: 0; padding: 16px; border-radius: 16px; background: #fff; text-align: center; }
  img { max-width: 100%; }
  code { display: block; margin-top: 8px; color: #666; overflow-wrap: anywhere; user-select: all; }
</style>
<h1>Wary sample codes</h1>
<p>Hold one to the camera, save its picture for From photo, or copy its text into Paste.</p>`;

async function renderFigure({ label, payload, symbology }) {
  return `<figure><img alt="" src="${await renderCodeDataUrl(payload, symbology)}">
    <figcaption>${escapeHtml(label)}<code>${escapeHtml(payload)}</code></figcaption></figure>`;
}

async function renderSection([title, codes]) {
  const figures = await Promise.all(codes.map(renderFigure));
  return `<h2>${title}</h2><section>${figures.join('')}</section>`;
}

export async function startSampleCodes() {
  const router = Router().get('/codes', async (_request, response) => {
    const sections = await Promise.all(Object.entries(CODES_BY_SECTION).map(renderSection));
    response.send(PAGE_START + sections.join(''));
  });
  return { router };
}
