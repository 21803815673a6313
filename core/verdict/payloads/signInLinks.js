import { removeTrailingDot } from '../../hosts/index.js';
import { decodePercentEscapes } from '../percentEncoding.js';
import { createAccessContent } from './accessCodes.js';

// The pages where an account's owner approves another device: registrable domains, service, path.
const SIGN_IN_PAGES = [
  ['wa.me whatsapp.com', 'WhatsApp', /^\/settings\/linked_devices/],
  ['discord.com discordapp.com', 'Discord', /^\/ra\/|^\/activate\b/],
  ['t.me telegram.me', 'Telegram', /^\/login\//],
  ['s.team', 'Steam', /^\/q\//],
  ['line.me', 'LINE', /^\/r\/au\//],
  ['qq.com', 'WeChat', /^\/l\/|^\/connect\/confirm\b/],
  ['microsoft.com aka.ms', 'Microsoft', /^\/(?:devicelogin|device|link|remoteconnect)(?![\w-])/],
  ['microsoftonline.com microsoftonline.us', 'Microsoft', /^\/[\w.-]+\/oauth2\/(?:v2\.0\/)?deviceauth\b/],
  ['live.com', 'Microsoft', /^\/oauth20_remoteconnect\.srf/],
  ['google.com', 'Google', /^\/(?:o\/oauth2\/)?device(?![\w-])/],
  ['youtube.com yt.be', 'YouTube', /^\/(?:tv\/)?activate(?![\w-])/],
  ['github.com', 'GitHub', /^\/login\/device\b/],
  ['gitlab.com', 'GitLab', /^\/oauth\/device\b/],
  ['facebook.com meta.com', 'Facebook', /^\/device(?![\w.-])/],
  [
    'amazon.com amazon.co.uk amazon.de amazon.in amazon.co.jp',
    'Amazon',
    /^\/(?:a\/)?(?:code|mytv)(?=\/?(?:$|[?#]))/,
  ],
  ['awsapps.com', 'AWS', /^\/start\/?#\/device\b/],
  ['netflix.com', 'Netflix', /^\/tv\d\b/],
  ['spotify.com', 'Spotify', /^\/pair\b/],
  ['twitch.tv', 'Twitch', /^\/activate\b/],
  ['hulu.com', 'Hulu', /^\/activate\b/],
  ['disneyplus.com', 'Disney+', /^\/begin\b/],
  ['plex.tv', 'Plex', /^\/link\b/],
  ['tailscale.com', 'Tailscale', /^\/a\//],
];

const SIGN_IN_PAGE_BY_DOMAIN = new Map(
  SIGN_IN_PAGES.flatMap(([domains, variant, path]) =>
    domains.split(' ').map((domain) => [domain, { kind: 'deviceLinking', variant, path }]),
  ),
);

// Wallets wrap a WalletConnect code in a link to their own site.
const WALLET_PAGE = { kind: 'walletConnection', variant: 'WalletConnect', path: /^\/(?:app\/)?wc\?uri=wc:/ };

/** The content of a parsed `link` that signs another device in or connects a wallet, else null. */
export function readSignInLink(link) {
  const page = SIGN_IN_PAGE_BY_DOMAIN.get(link.domain) ?? WALLET_PAGE;
  const resource = decodePercentEscapes(link.pathname.replace(/\/+/g, '/') + link.search + link.hash);
  const match = page.path.exec(resource.toLowerCase());
  if (!match) return null;

  const secret = resource.slice(match[0].length).replace(/^[/?#]+/, '');
  const redactedText = secret ? `https://${removeTrailingDot(link.host)}${match[0]}` : null;
  return createAccessContent(page, { redactedText, secret });
}
