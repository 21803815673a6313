import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

import { renderCodePng } from '../../dev/renderCode.mjs';
import { buildDecoderPage } from '../../services/photos/decoderPage.mjs';

const ZXING_DIRECTORY = new URL('../../node_modules/zxing-wasm/dist/', import.meta.url);

/** Runs the page that iOS loads in its WebView, and resolves to the message that it posts. */
async function decodeImage(page, imageBuffer) {
  const html = buildDecoderPage({
    readerScript: await readFile(new URL('iife/reader/index.js', ZXING_DIRECTORY), 'utf8'),
    wasmBase64: await readFile(new URL('reader/zxing_reader.wasm', ZXING_DIRECTORY), 'base64'),
    imageBase64: imageBuffer.toString('base64'),
  });
  await page.evaluate(() => {
    window.decoderReply = new Promise((postMessage) => (window.ReactNativeWebView = { postMessage }));
  });
  await page.setContent(html);
  return JSON.parse(await page.evaluate(() => window.decoderReply));
}

for (const [symbology, payload, expectedCode] of [
  ['ean13', '9520000000011', { symbology: 'ean13', payload: '9520000000011' }],
  ['ean8', '95200019', { symbology: 'ean8', payload: '95200019' }],
  ['upc_a', '012345678905', { symbology: 'ean13', payload: '0012345678905' }],
  ['upc_e', '01234565', { symbology: 'upc_e', payload: '0012345000065' }],
  ['qr', 'line 1\nline 2', { symbology: 'qr', payload: 'line 1\nline 2' }],
]) {
  test(`the decoder page reads ${symbology} from a sideways JPEG`, async ({ page }) => {
    const jpeg = await sharp(await renderCodePng(payload, symbology))
      .rotate(90)
      .jpeg()
      .toBuffer();

    expect(await decodeImage(page, jpeg)).toEqual({ codes: [expectedCode] });
  });
}

test('the decoder page makes no request', async ({ page }) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await decodeImage(page, await renderCodePng('95200019', 'ean8'));

  expect(requestedUrls).toEqual([]);
});

test('the decoder page finds no code in a blank picture', async ({ page }) => {
  const blankImage = sharp({ create: { width: 200, height: 200, channels: 3, background: 'white' } });

  expect(await decodeImage(page, await blankImage.jpeg().toBuffer())).toEqual({ codes: [] });
});

test('the decoder page reports bytes that are not a picture', async ({ page }) => {
  expect(await decodeImage(page, Buffer.from('not a picture'))).toEqual({
    error: expect.stringContaining('image'),
  });
});
