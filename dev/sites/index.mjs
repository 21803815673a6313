import { fileURLToPath } from 'node:url';
import express from 'express';

const BISTRO_URL = 'https://www.harbourbistro.com/';

const TARGET_BY_SHORT_CODE = new Map([
  ['menu', 'https://example.net/campaign'],
  ['moved', 'https://example.net/meta-refresh'],
  ['wait', 'https://example.net/script-redirect'],
  ['account', 'https://example.net/sign-in'],
  ['parcel', 'https://example.net/scripted-sign-in'],
  ['loop', 'https://example.net/loop'],
  ['pdf', `${BISTRO_URL}menu.pdf`],
  ['prize', 'https://paypa1-login.top/verify'],
]);

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));
const serveDirectory = (name) => express.static(resolvePath(name), { extensions: ['html'] });

function redirectShortCode(request, response, next) {
  const target = TARGET_BY_SHORT_CODE.get(request.params.code);
  if (target) response.redirect(301, target);
  else next();
}

const bistroRouter = express
  .Router()
  .get('/menu.pdf', (_request, response) => response.type('pdf').send('%PDF-1.7'))
  .use(serveDirectory('bistro'));

/** The request handler of each sample origin. */
export const SAMPLE_SITES = {
  'https://bit.ly': express.Router().get('/:code', redirectShortCode),
  'https://example.net': express
    .Router()
    .get('/campaign', (_request, response) => response.redirect(BISTRO_URL))
    .get('/loop', (_request, response) => response.redirect('https://bit.ly/loop'))
    .use(serveDirectory('pages')),
  'https://www.harbourbistro.com': bistroRouter,
  'http://unreachable.example.com': bistroRouter,
  'https://paypa1-login.top': (_request, response) =>
    response.sendFile('sign-in.html', { root: resolvePath('pages') }),
};
