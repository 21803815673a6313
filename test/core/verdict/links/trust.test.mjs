import { judge } from '@wary/core/verdict';

import { getCheck, judgeVerified } from '../support/judgeVerified.mjs';

test.each([
  'www.wikipedia.org',
  'm.paybyphone.com/parking/start/4021',
  'app.parkmobile.io/zone/4021',
  'www.sunpass.com/pay',
  'pay-dartford-crossing-charge.service.gov.uk',
  'www.amendes.gouv.fr/tai',
  'order.toasttab.com/online/harbour-bistro?table=12',
  'www.weebly.com',
  'www.gov.uk',
])('%s is known', (address) => {
  const result = judgeVerified(`https://${address}`);
  expect(getCheck(result, 'trust')).toMatchObject({ status: 'pass', reason: 'known' });
  expect(result.verdict).toBe('safe');
});

test.each([
  'harbourbistro.com/menu?table=12',
  'harbourbistro.com/account/login',
  'menu.harbourbistro.com/t/8f3K2xQp',
  'order.trattoria-da-enzo.it/tavolo/7',
  'gasthaus-zur-linde.de/wp-content/uploads/2026/05/speisekarte.pdf',
  'tickets.riversidetheatre.org/e/3f2b8c1e-9a4d-4e7b-8c55-0d1f2a3b4c5d',
  'musee-des-tissus.fr/audioguide/42',
  'ayuntamientodeolvera.es/turismo',
  'kowalski-hydraulik.pl/kontakt',
  'smithandsonsplumbing.co.uk/review?job=48213',
  'sakura-shokudo.jp/menu/index.php?id=5',
  'oakfielddental.com.au/checkin',
  'kmtautorepair.com',
  'example.org/a.html',
  'papayapark.com',
  'finewinecellar.com/pay',
  'harbourbistro.uk.com',
])('the ordinary unknown address %s is Safe', (address) => {
  const result = judgeVerified(`https://${address}`);
  expect(getCheck(result, 'trust')).toMatchObject({ status: 'pass', reason: 'unknownVerified' });
  expect(result.verdict).toBe('safe');
});

test.each([
  ['harbourbistro.github.io', 'freeHosting'],
  ['harbourbistro.weebly.com', 'freeHosting'],
  ['harbourbistro.wordpress.com', 'freeHosting'],
  ['harbourbistro.blogspot.com', 'freeHosting'],
  ['www.harbourbistro.godaddysites.com', 'freeHosting'],
  ['storage.googleapis.com/bistro/index.html', 'freeHosting'],
  ['s3.amazonaws.com/bistro/index.html', 'freeHosting'],
  ['sites.google.com/view/harbourbistro', 'publicPage'],
  ['docs.google.com/forms/d/e/1FAIpQL/viewform', 'publicForm'],
  ['docs.google.com//%66orms/d/e/1FAIpQL/viewform', 'publicForm'],
  ['forms.office.com/r/AbC123', 'publicForm'],
  ['cityparkingpay.com', 'paymentLure'],
  ['pay-toll-online.com', 'paymentLure'],
  ['paymyfine.org', 'paymentLure'],
  ['pay2park.co.uk', 'paymentLure'],
  ['parcel-redelivery-fee.co.uk', 'paymentLure'],
  ['parken-bezahlen.de', 'paymentLure'],
  ['paiement-amende.fr', 'paymentLure'],
  ['parking-fine.co.uk', 'paymentLure'],
  ['parkingpaystation.co.uk', 'paymentLure'],
  ['pagarmulta.es', 'paymentLure'],
  ['secure-account-verify.com', 'accountLure'],
  ['secure-account-verify.eatbu.com', 'accountLure'],
  ['harbourbistro.com/wp-includes/css/x/index.html', 'plantedPage'],
  ['48213907.com', 'scamLikeDigits'],
  ['xkqzvbtw.com/menu', 'scamLikeLetters'],
])('%s is Suspicious as %s', (address, reason) => {
  const result = judgeVerified(`https://${address}`);
  expect(getCheck(result, 'trust')).toMatchObject({ status: 'warn', reason });
  expect(result.verdict).toBe('suspicious');
});

test('a business listing does not inherit the trust of its vendor', () => {
  expect(getCheck(judgeVerified('https://harbourbistro.eatbu.com/'), 'trust').reason).not.toBe('known');
});

test('a host with a trailing dot has the same domain as without it', () => {
  expect(judgeVerified('https://www.paypal.com./')).toMatchObject({ title: 'paypal.com', verdict: 'safe' });
});

test('an unknown site is Suspicious until its certificate is verified', () => {
  const result = judge('https://harbourbistro.com/');
  expect(getCheck(result, 'trust')).toMatchObject({ status: 'warn', reason: 'unknown' });
  expect(result.verdict).toBe('suspicious');
});

test.each([
  ['harbourbistro.top', 'tld', 'abused'],
  ['menu.zip', 'tld', 'fileName'],
  ['a.b.c.d.harbourbistro.com', 'length', 'manyParts'],
  [`${'harbour-'.repeat(7)}bistro.com`, 'length', 'longName'],
  [`harbourbistro.com/${'menu/'.repeat(250)}`, 'length', 'longAddress'],
])('one warning makes the unknown address %# Suspicious', (address, code, reason) => {
  const result = judgeVerified(`https://${address}`);
  expect(getCheck(result, code)).toMatchObject({ status: 'warn', reason });
  expect(result).toMatchObject({ verdict: 'suspicious', riskScore: 25 });
});

test('one warning leaves a known site Safe', () => {
  expect(judgeVerified('https://a.b.c.d.wikipedia.org/')).toMatchObject({ verdict: 'safe', riskScore: 8 });
});
