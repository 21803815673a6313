import { getCheck, judgeVerified } from '../support/judgeVerified.mjs';

test.each([
  ['paypa1.com', 'digitDisguise', 'PayPal', 'dangerous'],
  ['paypa1-login.top', 'digitDisguise', 'PayPal', 'dangerous'],
  ['g00gle.com', 'digitDisguise', 'Google', 'dangerous'],
  ['app1e.com', 'digitDisguise', 'Apple', 'dangerous'],
  ['dh1-parcel.com', 'digitDisguise', 'DHL', 'dangerous'],
  ['3bay.com', 'digitDisguise', 'eBay', 'dangerous'],
  ['ne7flix.com', 'digitDisguise', 'Netflix', 'dangerous'],
  ['rnicrosoft.com', 'letterDisguise', 'Microsoft', 'dangerous'],
  ['vvhatsapp.com', 'letterDisguise', 'WhatsApp', 'dangerous'],
  ['paypaI.com', 'letterDisguise', 'PayPal', 'dangerous'],
  ['paypall.com', 'typo', 'PayPal', 'suspicious'],
  ['appple.com', 'typo', 'Apple', 'suspicious'],
  ['amazn.com', 'typo', 'Amazon', 'suspicious'],
  ['netlfix.com', 'typo', 'Netflix', 'suspicious'],
  ['fedxe.com', 'typo', 'FedEx', 'suspicious'],
  ['qaypal.com', 'typo', 'PayPal', 'suspicious'],
  ['paybyfone.com', 'typo', 'PayByPhone', 'suspicious'],
  ['paypallsecure.com', 'brandPlusWord', 'PayPal', 'dangerous'],
  ['netlfixlogin.com', 'typo', 'Netflix', 'dangerous'],
  ['bancamediolanun.it', 'typo', 'Banca Mediolanum', 'suspicious'],
  ['netflixfans.com', 'brandPlusWord', 'Netflix', 'suspicious'],
  ['royal-mail-redelivery.com', 'brandPlusWord', 'Royal Mail', 'suspicious'],
  ['uspstracking.com', 'brandPlusWord', 'USPS', 'suspicious'],
  ['chase-verify.com', 'brandPlusWord', 'Chase', 'suspicious'],
  ['kiwibank-login.com', 'brandPlusWord', 'Kiwibank', 'suspicious'],
  ['ringgo-payment.co.uk', 'brandPlusWord', 'RingGo', 'dangerous'],
  ['metamask-help.pages.dev', 'brandPlusWord', 'MetaMask', 'dangerous'],
  ['pay-pal.de', 'brandPlusWord', 'PayPal', 'suspicious'],
  ['paypal.cm', 'otherEnding', 'PayPal', 'suspicious'],
  ['sunpass.vip', 'otherEnding', 'SunPass', 'dangerous'],
  ['paypal.harbourbistro.com', 'subdomain', 'PayPal', 'suspicious'],
  ['paypal-login.zendesk.com', 'subdomain', 'PayPal', 'dangerous'],
  ['paypal.com.harbourbistro.com', 'domainInSubdomain', 'PayPal', 'dangerous'],
  ['apple.com.harbourbistro.com', 'domainInSubdomain', 'Apple', 'dangerous'],
  ['usps.com-route.net', 'domainInSubdomain', 'USPS', 'dangerous'],
  ['harbourbistro.com/paypal/login', 'path', 'PayPal', 'suspicious'],
  ['harbourbistro.com/login/www.paypal.com/', 'path', 'PayPal', 'suspicious'],
  ['harbourbistro.com/wells-fargo/signin', 'path', 'Wells Fargo', 'suspicious'],
])('%s is a %s of %s, and %s', (address, reason, brand, verdict) => {
  const result = judgeVerified(`https://${address}`);
  expect(getCheck(result, 'lookalike')).toMatchObject({ reason, params: { brand } });
  expect(result.verdict).toBe(verdict);
});

test.each([
  'www.paypal.de',
  'amazon.co.jp',
  'google.com.br',
  'google.com.gh',
  'hsbc.com.mt',
  'santander.com.mx',
  'netflix.de',
  'login.microsoftonline.com',
  'www.paypal.com.',
])('the brand’s own domain %s is Safe', (host) => {
  expect(judgeVerified(`https://${host}/`).verdict).toBe('safe');
});

test.each([
  'applevalleyfarm.com',
  'pineapple-cafe.com',
  'chase-the-sun.co.uk',
  'hotel-santander.es',
  'amazonas-reisen.de',
  'city-parking.at',
  'finance.harbourbistro.com',
  'booking.harbourbistro.com',
  'taklamakan-tours.de',
  'harbourbistro.com/pay/paypal',
  'harbourbistro.com/checkout/paypal/confirm',
  'harbourbistro.com/auth/google/login',
  'harbourbistro.com/how-to-close-your-paypal-account',
])('%s imitates no brand', (address) => {
  expect(getCheck(judgeVerified(`https://${address}`), 'lookalike').status).toBe('pass');
});

test.each([
  ['paypa1-login.top', [5], 'paypal.com'],
  ['my.rnicrosoft.com', [3, 4], 'microsoft.com'],
  ['netlfix.com', [3, 4], 'netflix.com'],
  ['p\u0430ypal.com', [1], 'paypal.com'],
  ['go-usps.com', [3, 4, 5, 6], 'usps.com'],
])('%s has the characters %j marked and names %s', (displayHost, markedIndexes, brandDomain) => {
  const [{ disguise }] = judgeVerified(`https://${displayHost}/`).links;
  expect(disguise).toMatchObject({ displayHost, markedIndexes, brandDomain });
});
