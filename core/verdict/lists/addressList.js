import { parseList } from './parseList.js';

/** `host` and each of its parents: a.b.c, b.c, c. */
export function listParentHosts(host) {
  const hosts = [host];
  for (let index = host.indexOf('.'); index >= 0; index = host.indexOf('.', index + 1)) {
    hosts.push(host.slice(index + 1));
  }
  return hosts;
}

/** Reads entries of the form `host` or `host/path-prefix`. A host covers its subdomains. */
export function parseAddressList(text) {
  const prefixesByHost = new Map();
  for (const entry of parseList(text)) {
    const [host] = entry.split('/');
    prefixesByHost.set(host, [...(prefixesByHost.get(host) ?? []), entry.slice(host.length)]);
  }
  return {
    coversAddress: (parentHosts, path) =>
      parentHosts.some((host) => prefixesByHost.get(host)?.some((prefix) => path.startsWith(prefix))),
  };
}
