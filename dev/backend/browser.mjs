import { SAMPLE_SITES } from '../sites/index.mjs';
import { startSiteRelay } from '../sites/relay.mjs';

export const SAMPLE_CODES = [
  { label: 'Short link that redirects twice, to a menu', payload: 'https://bit.ly/menu' },
  { label: 'Short link through a meta refresh', payload: 'https://bit.ly/moved' },
  { label: 'Short link to a script redirect', payload: 'https://bit.ly/wait' },
  { label: 'Short link to a password field', payload: 'https://bit.ly/account' },
  { label: 'Short link to a password field that a script adds', payload: 'https://bit.ly/parcel' },
  { label: 'Short link to a Dangerous site', payload: 'https://bit.ly/prize' },
  { label: 'Short link to a PDF', payload: 'https://bit.ly/pdf' },
  { label: 'Redirect loop', payload: 'https://bit.ly/loop' },
  { label: 'Site without https', payload: 'http://unreachable.example.com/' },
];

export function startSampleSites() {
  return startSiteRelay(SAMPLE_SITES);
}
