export { RESTART_ACTION, createAnchor, createRestartEvent, findAnchorBreak } from './anchor.js';
export { EMPTY_HEAD, createEntry, findChainBreak, selectFirstBreak } from './chain.js';
export { serializeExport, verifyExport } from './trailFile.js';
