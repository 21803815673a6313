import { matchFieldKey } from './fieldMarks.js';
import { findManifestMarks } from './manifestMarks.js';
import { matchRecord } from './recordMarks.js';

const KINDS_BY_STRENGTH = ['generated', 'altered', 'suspected'];

/**
 * The strongest AI mark in the metadata, as `{ kind, generator }`, or null. `kind` is 'generated' (made
 * by AI), 'altered' (made or changed by AI) or 'suspected'. `generator` is null when no mark names one.
 */
export function findMark({ fields, manifests }) {
  const marks = [
    ...findManifestMarks(manifests),
    ...fields.map(matchFieldKey),
    ...fields.map(matchRecord),
  ].filter(Boolean);
  const kind = KINDS_BY_STRENGTH.find((candidate) => marks.some((mark) => mark.kind === candidate));
  return kind ? { kind, generator: marks.find((mark) => mark.generator)?.generator ?? null } : null;
}
