import { judge } from '@wary/core/verdict';

import { SWISS_BILL, createEpcCode } from './support/codeCases.mjs';
import { computeReferenceCrc, createEmvCode, createPixAccount } from './support/emvEncoder.mjs';
import { getCheck } from './support/judgeVerified.mjs';

const ETHEREUM_ADDRESS = `0x${'0'.repeat(39)}1`;

test('the reference CRC gives the published check value of CRC-16/CCITT-FALSE', () => {
  expect(computeReferenceCrc('123456789')).toBe('29B1');
});

describe('an EMV code', () => {
  test('shows payee, place, account, amount and currency', () => {
    expect(judge(createEmvCode()).payment).toEqual({
      payee: 'PADARIA EXEMPLO',
      city: 'SAO PAULO',
      country: 'BR',
      account: 'padaria@example.com',
      amount: '18.50',
      currency: 'BRL',
    });
  });

  test('names the payee in its sentence', () => {
    expect(judge(createEmvCode()).summary).toEqual({
      reason: 'payment',
      params: { payee: 'PADARIA EXEMPLO' },
    });
  });

  test.each([
    ['a zero amount', { 54: '0' }],
    ['no amount', { 54: null }],
    ['multi-byte and astral characters', { 59: '最佳𠮷野家', 60: 'São Paulo' }],
    ['format version 02', { '00': '02' }],
    ['no name, city or category', { 52: null, 59: null, 60: null }],
    ['a scheme identifier that looks like a host', { 27: { '00': 'COM.QQ.WEIXIN.PAY', '01': '1000000337' } }],
    ['a link that only warns', { 27: { '00': 'com.example', '01': 'http://bit.ly/abc' } }],
  ])('with %s is Safe without a network', (_, overrides) => {
    expect(judge(createEmvCode(overrides))).toMatchObject({ verdict: 'safe', riskScore: 0, hosts: [] });
  });

  test('is Dangerous with any one digit altered', () => {
    const code = createEmvCode();
    const alteredCodes = [...code.matchAll(/\d/g)]
      .flatMap(({ index }) =>
        [...'0123456789'].map((digit) => code.slice(0, index) + digit + code.slice(index + 1)),
      )
      .filter((alteredCode) => alteredCode !== code);
    const isDetected = (result) =>
      result.verdict === 'dangerous' && getCheck(result, 'emv-crc').status === 'fail';

    expect(alteredCodes.length).toBeGreaterThan(400);
    expect(alteredCodes.filter((alteredCode) => !isDetected(judge(alteredCode)))).toEqual([]);
  });

  test.each([
    ['PromptPay', '0066800000001', { 29: { '00': 'A000000677010111', '01': '0066800000001' } }],
    [
      'VietQR',
      '25000001',
      { 38: { '00': 'A000000727', '01': { '00': '970416', '01': '25000001' }, '02': 'QRIBFTTA' } },
    ],
    [
      'DuitNow',
      'M1234',
      { 27: { '00': 'A0000006150001', '01': '588734', '02': 'M1234', '03': '1691388675582' } },
    ],
    ['KHQR', 'ana@devb', { 29: { '00': 'ana@devb' } }],
    ['KHQR', '85000001', { 30: { '00': 'khqr@devb', '01': '85000001', '02': 'Dev Bank' } }],
    [
      'QR Ph',
      'A01',
      { 27: { '00': 'com.p2pqrpay', '01': 'BANKPHM2XXX', '03': '217020000000656', '04': 'A01' } },
    ],
    [null, '900100200', { 33: { '00': 'org.example.pay', '01': '5501', '02': '900100200' } }],
  ])('of the scheme %s pays only the account %s', (variant, account, overrides) => {
    expect(judge(createEmvCode({ 26: null, ...overrides }))).toMatchObject({
      variant,
      payee: { accountIds: [account] },
    });
  });
});

describe('a sticker swap', () => {
  function judgeAfter(earlierCode, code) {
    const { key, accountIds } = judge(earlierCode).payee;
    const isSamePayee = judge(code).payee?.key === key;
    return judge(code, { earlierPayees: isSamePayee ? [{ accountIds, seenAt: '2027-01-03' }] : [] });
  }
  const otherAccount = { 26: createPixAccount('thief@example.com') };

  test('warns and gives the earlier account', () => {
    expect(judgeAfter(createEmvCode(), createEmvCode(otherAccount))).toMatchObject({
      verdict: 'suspicious',
      riskScore: 25,
      summary: { reason: 'changedPayee' },
      payee: { changedFrom: { accountIds: ['padaria@example.com'], seenAt: '2027-01-03' } },
    });
  });

  test('is found despite other case, accents and spacing in the name', () => {
    const forgedCode = createEmvCode({ ...otherAccount, 59: 'Padaria  Exemplo.', 60: 'São Paulo' });
    expect(judgeAfter(createEmvCode(), forgedCode).verdict).toBe('suspicious');
  });

  test('is found although the memo and reference were copied', () => {
    const createCode = (key) =>
      createEmvCode({ 26: { ...createPixAccount(key), '02': 'Mesa 12' }, 62: { '05': 'REF123456' } });
    expect(judgeAfter(createCode('one@example.com'), createCode('two@example.com')).verdict).toBe(
      'suspicious',
    );
  });

  test('is found in UPI codes', () => {
    expect(judgeAfter('upi://pay?pa=a@bank&pn=Tea+Stall', 'upi://pay?pa=b@bank&pn=Tea%20Stall').verdict).toBe(
      'suspicious',
    );
  });

  test.each([
    ['another amount and reference', { 54: '3.00', 62: { '05': 'REF2' } }],
    ['the same key in upper case', { 26: createPixAccount('PADARIA@EXAMPLE.COM') }],
    ['another city', { ...otherAccount, 60: 'RECIFE' }],
    ['a dynamic code without an account', { 26: { '00': 'br.gov.bcb.pix', 25: 'pix.example.com/v2/77' } }],
  ])('is not reported for %s', (_, overrides) => {
    expect(judgeAfter(createEmvCode(), createEmvCode(overrides)).verdict).toBe('safe');
  });

  test('is not reported when any accepted payee has the account', () => {
    const earlierPayees = [{ accountIds: ['branch@example.com'] }, { accountIds: ['padaria@example.com'] }];
    expect(judge(createEmvCode(), { earlierPayees }).payee.changedFrom).toBeNull();
  });

  test.each(['NA', 'n/a', '***', '0'])('is not tracked for the placeholder name %s', (name) => {
    expect(judge(createEmvCode({ 59: name })).payee).toBeNull();
  });

  test('is not tracked for an altered code', () => {
    expect(judge(createEmvCode().replace('padaria@', 'badaria@')).payee).toBeNull();
  });
});

test.each([
  [
    'upi://pay?pa=shop@bank&pn=Tea%20Stall&am=100',
    { payee: 'Tea Stall', account: 'shop@bank', amount: '100', currency: 'INR' },
  ],
  [
    createEpcCode('de89 3704 0044 0532 0130 00'),
    { payee: 'Muster GmbH', account: 'DE89370400440532013000', amount: '12.5', currency: 'EUR' },
  ],
  [
    SWISS_BILL,
    { payee: 'Muster AG', city: 'Bern', account: 'CH9300762011623852957', amount: '100.25', currency: 'CHF' },
  ],
  ['|099999999999990\r111\r\r364922', { account: '099999999999990', amount: '3649.22', currency: 'THB' }],
  ['bitcoin:1111111111111111111114oLvT2?amount=.123', { amount: '0.123', currency: 'BTC' }],
  [
    `ethereum:${ETHEREUM_ADDRESS}@1?value=1e16`,
    { account: ETHEREUM_ADDRESS, amount: '0.01', currency: 'ETH' },
  ],
  [`ethereum:pay-${ETHEREUM_ADDRESS}?value=2.014e20`, { account: ETHEREUM_ADDRESS, amount: '201.4' }],
])('reads the payment %j', (payload, expectedPayment) => {
  expect(judge(payload).payment).toMatchObject(expectedPayment);
});
