import { createAuthority, getDateInDays, issueCertificate } from './index.mjs';
import { SAMPLE_ADDRESSES, startLoopbackNetwork } from './loopbackNetwork.mjs';

const PAYPAL_SUBJECT = { C: 'US', O: 'PayPal, Inc.' };
const WIKIMEDIA_SUBJECT = { C: 'US', O: 'Wikimedia Foundation, Inc.' };
// Every faulty certificate claims an organization, which must never be shown.
const CLAIMED_SUBJECT = { C: 'CH', O: 'Claimed Bank AG' };

const EXAMPLE_HOST_PATTERN = /(^|\.)example\.(com|net|org)$/;
const SUBJECTS_BY_HOST = new Map([
  ['www.paypal.com', PAYPAL_SUBJECT],
  ['paypal.com', PAYPAL_SUBJECT],
  ['www.wikipedia.org', WIKIMEDIA_SUBJECT],
  ['en.wikipedia.org', WIKIMEDIA_SUBJECT],
  ['bit.ly', {}],
  ['paypa1-login.top', {}],
  ['www.harbourbistro.com', {}],
  ['harbourbistro.com', {}],
]);

/** The addresses of `host`; none unless it is a sample. */
export function getSampleAddresses(host) {
  if (host === 'slow.example.com') return [SAMPLE_ADDRESSES.silent];
  if (host === 'unreachable.example.com') return [SAMPLE_ADDRESSES.refusing];
  return SUBJECTS_BY_HOST.has(host) || EXAMPLE_HOST_PATTERN.test(host) ? [SAMPLE_ADDRESSES.healthy] : [];
}

/** Starts the loopback network with the sample certificates, and adds `trustedRoots` to it. */
export async function startSampleHosts() {
  const { root, intermediate } = await createAuthority('Sample Trust Services');
  const untrustedAuthority = await createAuthority('Homemade Authority');
  const faultsByHost = new Map([
    ['expired.example.com', { notBefore: getDateInDays(-100), notAfter: getDateInDays(-10) }],
    ['not-yet-valid.example.com', { notBefore: getDateInDays(10) }],
    ['wrong-name.example.com', { hostNames: ['other.example.net'] }],
    ['self-signed.example.com', { issuer: null }],
    ['untrusted.example.com', { issuer: untrustedAuthority.intermediate }],
    ['incomplete-chain.example.com', { omitsIssuer: true }],
  ]);

  async function getChain(host) {
    const subject = faultsByHost.has(host) ? CLAIMED_SUBJECT : { ...SUBJECTS_BY_HOST.get(host), CN: host };
    const options = { subject, hostNames: [host], issuer: intermediate, ...faultsByHost.get(host) };
    const leaf = await issueCertificate(options);
    return options.issuer && !options.omitsIssuer ? [leaf, options.issuer] : [leaf];
  }

  return { ...(await startLoopbackNetwork(getChain)), trustedRoots: [root.pem] };
}
