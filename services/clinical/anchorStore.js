const STORAGE_KEY = 'wary.auditAnchor.v1';

export async function readAnchor(secureStorage) {
  return JSON.parse(await secureStorage.getItem(STORAGE_KEY));
}

export function writeAnchor(secureStorage, anchor) {
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify(anchor));
}
