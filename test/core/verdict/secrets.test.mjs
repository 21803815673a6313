import { CODE_CASES, createVCard } from './support/codeCases.mjs';
import { judgeVerified } from './support/judgeVerified.mjs';

const SECRET = 'JBSWY3DPEHPK';

function expectSameResultFromHistory(payload) {
  const { kind, verdict, riskScore, storablePayload } = judgeVerified(payload);
  expect({ payload, ...judgeVerified(storablePayload) }).toMatchObject({ payload, kind, verdict, riskScore });
}

describe.each([
  `otpauth://totp/My Bank:example.com?SECRET=${SECRET}&issuer=Bank`,
  `otpauth://totp/a?secret=AAAA&issuer=A\notpauth://totp/b?secret=${SECRET}`,
  `otpauth://totp/a%3Fsecret=${SECRET}`,
  `otpauth-migration://offline?data=${SECRET}`,
  `fido:/${SECRET}`,
  `sgnl://linkdevice?uuid=${SECRET}&pub_key=${SECRET}`,
  `tg://login?token=${SECRET}`,
  `2@${SECRET},AAAA=,AAAA=,AAAA=`,
  `https://wa.me/settings/linked_devices#2@${SECRET},AAAA=,AAAA=`,
  `https://discord.com/ra/${SECRET}`,
  `https://www.google.com/device?user_code=${SECRET}`,
  `https://wallet.example.com/wc?uri=wc%3A00aa%402%3FsymKey%3D${SECRET}`,
  `wc:00aa@2?symKey=${SECRET}`,
  `LPA:1$smdp.example.com$${SECRET}`,
  `hQVDUFYwMWF${SECRET}`,
  `[Interface]\nPrivateKey = ${SECRET}\n[Peer]\nEndpoint = vpn.example.com:51820`,
  `MEBKM:URL:https\\://discord.com/ra/${SECRET};;`,
  `Scan discord.com/ra/${SECRET} or see paypa1.com`,
  `sms:+12025550123?body=${encodeURIComponent(`https://discord.com/ra/${SECRET}`)}`,
  `MECARD:N:Ana;NOTE:tg\\://login?token=${SECRET};;`,
  createVCard(`NOTE:tg://login?tok\r\n en=${SECRET}`),
])('the secret in %j', (payload) => {
  test('appears only in a secret field', () => {
    const { fields, ...rest } = judgeVerified(payload);
    expect(fields.filter((field) => field.value?.includes(SECRET))).toMatchObject([{ isSecret: true }]);
    expect(JSON.stringify(rest).toUpperCase()).not.toContain(SECRET);
  });

  test('is not needed to get the same result again', () => expectSameResultFromHistory(payload));

  test('does not take a script out of History with it', () => {
    expectSameResultFromHistory(`${payload}<script>`);
  });
});

test.each([`WIFI:T:WPA;S:Cafe;P:5676290952;;`, 'shc:/5676290952'])(
  '%s is saved whole, and shown on tap',
  (payload) => {
    const { fields, storablePayload, ...rest } = judgeVerified(payload);
    expect(storablePayload).toBe(payload);
    expect(JSON.stringify([rest, fields.filter((field) => !field.isSecret)])).not.toContain('5676290952');
  },
);

test.each([' https://example.com/ \n', '\ufeffHTTPS://MICROSOFT.COM/devicelogin '])(
  '%j holds no secret and is stored unchanged',
  (payload) => expect(judgeVerified(payload).storablePayload).toBe(payload),
);

test('every kind of code gets the same result from its stored form', () => {
  for (const { payload } of CODE_CASES) expectSameResultFromHistory(payload);
});
