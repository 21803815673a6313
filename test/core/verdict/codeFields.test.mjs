import { judge } from '@wary/core/verdict';

import { createVCard } from './support/codeCases.mjs';
import { getFieldValues } from './support/judgeVerified.mjs';

test.each([
  ['escapes', 'WIFI:T:WPA;S:A\\,B;P:one\\:two\\\\3;;', { network: 'A,B', password: 'one:two\\3' }],
  [
    'a final escaped backslash',
    'WIFI:S:Cafe\\;Bar;P:c\\\\;T:WPA;;',
    { network: 'Cafe;Bar', password: 'c\\' },
  ],
  ['extra escapes', "WIFI:S:Home;T:WPA;P:it\\'s\\/mine;;", { password: "it's/mine" }],
  ['no closing semicolon', 'WIFI:P:online=2024;S:Deli;T:WPA2', { security: 'wpa', password: 'online=2024' }],
  ['quotes', 'WIFI:S:"CAFE";T:WPA;P:"1234";;', { network: '"CAFE"', note: 'quotesKept' }],
  ['another spelling of WPA3', 'WIFI:S:Home;T:sae-mixed;P:pw;;', { security: 'wpa3' }],
  ['the WPA3-only flag', 'WIFI:T:WPA;R:1;S:Home;P:pw;;', { security: 'wpa3Only' }],
  ['no type', 'WIFI:S:Guest;;', { security: 'open' }],
  [
    'both identities',
    'WIFI:T:WPA2-EAP;S:W;E:TTLS;AI:guest;I:n1;;',
    { identity: 'n1', anonymousIdentity: 'guest' },
  ],
])('reads a Wi-Fi code with %s', (_, payload, expectedFields) => {
  expect(getFieldValues(payload)).toMatchObject(expectedFields);
});

test('H:0 is not a hidden network', () => {
  expect(getFieldValues('WIFI:T:WPA;S:Deli;P:sandwich9;H:0')).not.toHaveProperty('hiddenNetwork');
});

test.each([
  [
    'quoted-printable',
    createVCard('N;ENCODING=QUOTED-PRINTABLE:M=C3=', '=BCster;Ana'),
    { name: 'Ana Müster' },
  ],
  ['a tel: value', 'BEGIN:VCARD\nFN:Ana\nTEL;VALUE=uri:tel:+1-202\nEND:VCARD', { phone: '+1-202' }],
  ['an address', createVCard('ADR;TYPE=work:;;Weg 1\\, A;Bern;;3003'), { address: 'Weg 1, A, Bern, 3003' }],
  ['property names of Object', createVCard('constructor:1', '__proto__:2', 'FN:Ana'), { name: 'Ana' }],
  ['MECARD', 'MECARD:N:Sample,Ana;TEL:1202;;', { name: 'Ana Sample', phone: '1202' }],
  [
    'MECARD lines',
    'MECARD+\r\nN:Sample, Ana\r\nTEL:+1202\r\nADR:,,,,,,',
    { name: 'Ana Sample', phone: '+1202' },
  ],
])('reads a contact with %s', (_, payload, expectedFields) => {
  expect(getFieldValues(payload)).toMatchObject(expectedFields);
});

test('an event starts at its own time, not at that of its time zone', () => {
  const payload =
    'BEGIN:VCALENDAR\nDTSTART:19700101T000000\nBEGIN:VEVENT\nDTSTART:20270301T103000Z\nEND:VEVENT';
  expect(getFieldValues(payload).starts).toBe('2027-03-01 10:30 UTC');
});

test.each([
  'mailto:a@example.com?SUBJECT=Hi&body=At%2010:30',
  'MATMSG:TO:a@example.com;SUB:Hi;BODY:At 10\\:30;;',
  'MATMSG:\nTO:a@example.com;\nSUB:Hi;\nBODY:At 10:30;;',
  'SMTP:a@example.com:Hi:At 10:30',
])('reads the e-mail %j', (payload) => {
  expect(getFieldValues(payload)).toEqual({ to: 'a@example.com', subject: 'Hi', message: 'At 10:30' });
});

test('shows every recipient of an e-mail', () => {
  expect(getFieldValues('mailto:a@x.org?to=b@x.org&bcc=c@x.org&BCC=d@x.org')).toEqual({
    to: 'a@x.org,b@x.org',
    bcc: 'c@x.org,d@x.org',
  });
});

test.each([
  'SMSTO:12345:PARK 7',
  'sms:12345?body=PARK%207',
  'sms:12345;body=PARK 7',
  'sms:12345&body=PARK 7',
])('reads the text message %s', (payload) =>
  expect(getFieldValues(payload)).toEqual({ to: '12345', message: 'PARK 7' }),
);

test.each([
  ['LPA:1$smdp.example.com$AAAA-BBBB', { server: 'smdp.example.com', accessCode: 'AAAA-BBBB' }],
  ['otpauth://totp/Shop:ana%40x.org?secret=AB', { service: 'Shop', account: 'ana@x.org', secretKey: 'AB' }],
  [
    'itms-services://?action=download-manifest&url=https://example.com/m.plist',
    { installsFrom: 'example.com' },
  ],
  ['market://details?id=com.example.parking', { appId: 'com.example.parking' }],
  ['geo:0,0?q=Main+St', { place: 'Main St' }],
])('shows the parts of %s', (payload, expectedFields) => {
  expect(getFieldValues(payload)).toEqual(expectedFields);
});

test.each([
  ['https://example.com/01/09520123456788/10/AB1?17=271231', '9520123456788'],
  ['https://example.com/01/09520123456789', null],
  ['https://example.com/2027/01/08', null],
])('the product number of %s is %s', (payload, expectedBarcode) => {
  expect(judge(payload).productBarcode).toBe(expectedBarcode);
});
