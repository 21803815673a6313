export { compressToUpcE, getBarcodeCategory, normalizeBarcode, parseBarcode } from './barcode.js';
export { findSubstanceFlags } from './matcher.js';
export { NOVA_GROUPS, NUTRIENTS, NUTRI_SCORES } from './nutrients.js';
export { SUBSTANCES } from './substances.js';
