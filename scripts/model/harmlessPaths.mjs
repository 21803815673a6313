import { parseList } from '../../core/verdict/lists/parseList.js';

// Directories list home pages, while printed codes carry ids and sign-in pages. Without these made-up
// examples the model would learn that every id and every "/login" is phishing.

const DIGITS = '0123456789';
const LOWER_CASE = 'abcdefghijklmnopqrstuvwxyz';
const UPPER_CASE = LOWER_CASE.toUpperCase();
const HEX = `${DIGITS}abcdef`;
const ALPHABETS = [DIGITS, HEX, DIGITS + UPPER_CASE, DIGITS + LOWER_CASE, DIGITS + LOWER_CASE + UPPER_CASE];

const WORDS_BY_PLACEHOLDER = {
  topic: parseList(`
    menu menus carta carte cardapio speisekarte table tisch mesa order orders ticket tickets event events qr
    qrcode scan code m t e r q p s c v i l o go app web booking reservation checkin receipt bill pay payment
    checkout park parking zone location store shop venue restaurant room guest wifi product item track tracking
    survey feedback review rsvp invite pass card coupon offer promo exhibit audio stop station bike charge
    donate view download docs info id ref session token seat lot serial batch cert public share form
  `),
  account: parseList(`
    login signin sign-in account accounts my-account user users customer member members auth register signup
    verify confirm password reset-password secure portal profile billing update support help contact home
  `),
  language: parseList('en de fr es it nl pt ja en-us en-gb v1 v2 api #'),
  extension: parseList('php html htm aspx jsp'),
};

const TEMPLATES = parseList(`
  /<topic> /<topic>/<id> /<topic>/<id> /<topic>/<id> /<topic>/<id>/<topic> /<topic>/<id>/<topic>/<number>
  /<topic>/<topic>/<id> /<language>/<topic>/<id> /<topic>?<topic>=<id> /?<topic>=<id> /<topic>/<id>?<topic>=<id>
  /<topic>?<topic>=<number>&<topic>=<id> /<topic>-<number> /<topic>/<number> /<number> /<uuid> /<topic>/<uuid>
  /<topic>?<topic>_id=<uuid> /<topic>.<extension>?<topic>=<id> /<topic>.<extension> /index.<extension>
  /index.<extension>?<topic>=<number> /<topic>.pdf /wp-content/uploads/2026/05/<topic>-<number>.pdf /<code>
  /<topic>/<code>-<number>-<id> /01/0<number><number><number>/10/<code> /<language> /<language>/<topic>
  /<account> /<account>/<account> /<account>/<account> /<language>/<account> /<account>.<extension>
  /<account>?<topic>=<id> /<account>/<account>?next=/<topic> /<account>?email=name@example.com /@<topic>
  /<topic>/<account>/<id> /<topic>/<id>/<id> /#<topic> /<letter>.<extension> /<topic>/<number>.<extension>
`);

/** A made-up path of the kind that a menu, table, ticket or sign-in code carries. */
export function createHarmlessPath(random) {
  const { createText } = random;
  const generators = {
    id: () =>
      createText(random.pickItem(ALPHABETS), random.pickItem([4, 5, 6, 6, 7, 8, 8, 10, 12, 16, 24, 32])),
    letter: () => createText(LOWER_CASE, 1),
    number: () => createText(DIGITS, random.getInteger(1, 5)),
    code: () => createText(UPPER_CASE, random.getInteger(1, 3)) + createText(DIGITS, random.getInteger(1, 4)),
    uuid: () => [8, 4, 4, 4, 12].map((length) => createText(HEX, length)).join('-'),
  };
  return random
    .pickItem(TEMPLATES)
    .replace(/<(\w+)>/g, (_, name) => generators[name]?.() ?? random.pickItem(WORDS_BY_PLACEHOLDER[name]));
}
