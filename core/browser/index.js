export { MAX_HOP_COUNT, findStopReason, getRequestUrl, planHop, resolveResourceLink } from './hops.js';
export { getPageVerdict, isPasswordEntryAllowed } from './pageTrust.js';
export { PASSWORD_FIELD_MESSAGE, renderDocument } from './renderDocument.js';
export {
  CHUNK_LENGTH,
  MAX_PAGE_BYTES,
  classifyResponse,
  getMediaType,
  getRedirectTarget,
} from './responses.js';
