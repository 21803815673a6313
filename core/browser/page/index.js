export { decodeHtml } from './decodeText.js';
export { createPageReader } from './pageReader.js';
