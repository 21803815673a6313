import { findGenerator } from './generators.js';
import { getSourceTypeKind } from './sourceTypes.js';

function findMarksInManifest({ claimGenerator, actions, sourceTypes }) {
  const signingGenerator = findGenerator(claimGenerator);
  const impliedActions = sourceTypes.map((sourceType) => ({
    name: 'c2pa.created',
    softwareAgent: '',
    sourceType,
  }));
  const marks = [...actions, ...impliedActions].flatMap(({ name, softwareAgent, sourceType }) => {
    const agentGenerator = findGenerator(softwareAgent);
    const kind = getSourceTypeKind(sourceType) ?? (agentGenerator && 'generated');
    if (!kind) return [];
    return {
      kind: name === 'c2pa.created' ? kind : 'altered',
      generator: agentGenerator ?? signingGenerator,
    };
  });
  if (marks.length > 0 || !signingGenerator) return marks;

  const hasSourceImage = actions.some(({ name }) => name === 'c2pa.opened');
  return [{ kind: hasSourceImage ? 'altered' : 'generated', generator: signingGenerator }];
}

/** The AI marks in C2PA `manifests`. The manifest of a camera or an editor gives none. */
export function findManifestMarks(manifests) {
  return manifests.flatMap((manifest, index) => {
    // A generated ingredient that a later step placed into a picture, as generative fill does, is only a part.
    const isComponent = manifests.slice(index + 1).some(({ hasComponents }) => hasComponents);
    return findMarksInManifest(manifest).map((mark) => (isComponent ? { ...mark, kind: 'altered' } : mark));
  });
}
