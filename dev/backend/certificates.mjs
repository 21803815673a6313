import { createCertificateReader } from '../../server/certificates/reader.js';
import { createConnector, createResolver } from '../pki/loopbackNetwork.mjs';
import { getSampleAddresses, startSampleHosts } from '../pki/sampleHosts.mjs';

export const SAMPLE_CODES = [
  { label: 'Certificate that names an organization', payload: 'https://www.paypal.com/us/home' },
  { label: 'Unknown site with a valid certificate', payload: 'https://www.harbourbistro.com/menu' },
  { label: 'Expired certificate', payload: 'https://expired.example.com/' },
  { label: 'Certificate that is not valid yet', payload: 'https://not-yet-valid.example.com/' },
  { label: 'Certificate for another site', payload: 'https://wrong-name.example.com/' },
  { label: 'Self-signed certificate', payload: 'https://self-signed.example.com/' },
  { label: 'Certificate from an untrusted authority', payload: 'https://untrusted.example.com/' },
  { label: 'Certificate without its intermediate', payload: 'https://incomplete-chain.example.com/' },
  { label: 'Site that never answers', payload: 'https://slow.example.com/' },
  { label: 'Site that refuses connections', payload: 'https://unreachable.example.com/' },
  { label: 'Link to another port', payload: 'https://www.harbourbistro.com:8443/menu' },
];

/** Hands the server the real reader, wired to TLS servers on loopback for the sample hosts. */
export async function startSampleCertificates({ allowsInternet }) {
  const { portsByAddress, trustedRoots, close } = await startSampleHosts();
  const readSampleCertificate = createCertificateReader({
    resolver: createResolver(getSampleAddresses),
    connectSocket: createConnector(portsByAddress),
    trustedRoots,
  });
  const readInternetCertificate = createCertificateReader();

  function readCertificate(host, signal) {
    const usesInternet = allowsInternet && getSampleAddresses(host).length === 0;
    return usesInternet ? readInternetCertificate(host, signal) : readSampleCertificate(host, signal);
  }

  return {
    // Every browser test is the same client, and several sample hosts fail on purpose.
    environment: { RATE_LIMIT_PER_MINUTE: '100000', LOG_LEVEL: 'error' },
    dependencies: { readCertificate },
    close,
  };
}
