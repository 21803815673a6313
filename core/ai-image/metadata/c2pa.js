import { decode as decodeCbor, setSizeLimits } from 'cbor-x/decode-no-eval';

import { findBox, readBoxes } from '../boxes.js';
import { decodeLatin1, limitReadCount, readBytes } from '../byteSource.js';

const MAX_READ_COUNT = 600;
const MAX_TOTAL_CBOR_LENGTH = 131_072;
// A description box holds a 16-byte type and a toggles byte before its label.
const LABEL_OFFSET = 17;
const MAX_LABEL_LENGTH = 32;

// Without limits, a 5-byte CBOR header can ask for an array of 100 million items.
setSizeLimits({ maxArraySize: 256, maxMapSize: 256, maxObjectSize: 256 });

/** The JUMBF superboxes directly inside `parent`, each with its `label`. */
function readSuperboxes(store, parent) {
  return readBoxes(store, parent)
    .filter(({ type }) => type === 'jumb')
    .map((box) => {
      const [label] = decodeLatin1(readBytes(store, box.start + 8 + LABEL_OFFSET, MAX_LABEL_LENGTH)).split(
        '\0',
      );
      return { ...box, label };
    });
}

function filterByLabel(superboxes, prefix) {
  return superboxes.filter(({ label }) => label.startsWith(prefix));
}

/** Returns a function that decodes the CBOR of a superbox, or gives `{}` when it is corrupt or over budget. */
function createContentReader(store) {
  let remainingLength = MAX_TOTAL_CBOR_LENGTH;
  return function readContent(superbox) {
    const box = findBox(readBoxes(store, superbox), 'cbor');
    if (!box || box.end - box.start > remainingLength) return {};
    remainingLength -= box.end - box.start;
    try {
      return decodeCbor(readBytes(store, box.start, box.end - box.start)) ?? {};
    } catch {
      return {};
    }
  };
}

const toText = (value) => (typeof value === 'string' ? value : '');
const toList = (value) => [value].flat().filter(Boolean);
// Version 1 names software with a string, version 2 with an object.
const getSoftwareName = (software) => toText(software?.name ?? software);

function readManifest(store, manifestBox, readContent) {
  const parts = readSuperboxes(store, manifestBox);
  const [claim = {}] = filterByLabel(parts, 'c2pa.claim').map(readContent);
  const [assertionStore] = filterByLabel(parts, 'c2pa.assertions');
  const assertions = assertionStore ? readSuperboxes(store, assertionStore) : [];

  return {
    claimGenerator: [claim.claim_generator, ...toList(claim.claim_generator_info)]
      .map(getSoftwareName)
      .join(' '),
    actions: filterByLabel(assertions, 'c2pa.actions')
      .flatMap((assertion) => toList(readContent(assertion).actions))
      .map((action) => ({
        name: toText(action.action),
        softwareAgent: getSoftwareName(action.softwareAgent),
        sourceType: toText(action.digitalSourceType),
      })),
    // Some signers state the source type in an assertion of its own instead of in an action.
    sourceTypes: filterByLabel(assertions, 'c2pa.digital-source-type').map((assertion) =>
      toText(readContent(assertion).value),
    ),
    hasComponents: filterByLabel(assertions, 'c2pa.ingredient').some(
      (assertion) => readContent(assertion).relationship === 'componentOf',
    ),
  };
}

/**
 * Reads the manifests of the C2PA store in `source`, oldest first, skipping their thumbnails.
 * Signatures are not verified: a manifest is only ever used as an admission of AI origin.
 */
export function readManifests(source) {
  const store = limitReadCount(source, MAX_READ_COUNT);
  const [manifestStore] = filterByLabel(readSuperboxes(store), 'c2pa');
  if (!manifestStore) return [];
  const readContent = createContentReader(store);
  return readSuperboxes(store, manifestStore).map((manifestBox) =>
    readManifest(store, manifestBox, readContent),
  );
}
