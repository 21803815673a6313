import { findGenerator } from './generators.js';
import { getSourceTypeKind } from './sourceTypes.js';

const CREDIT_MARKS = new Map([
  ['Made with Google AI', { kind: 'generated', generator: 'Google AI' }],
  ['Edited with Google AI', { kind: 'altered', generator: 'Google AI' }],
  ['Apple Image Playground', { kind: 'generated', generator: 'Apple Image Playground' }],
]);

function matchSoftware(text, kind) {
  const generator = findGenerator(text);
  return generator && { kind, generator };
}

function matchSourceType(text) {
  const kind = getSourceTypeKind(text);
  return kind && { kind };
}

/** The mark of a field whose key gives its value a meaning. */
export function matchFieldKey({ key, text }) {
  switch (key) {
    case 'digitalsourcetype':
    case 'digitalsourcefiletype':
      return matchSourceType(text);
    case 'software':
    case 'creatortool':
    case 'make':
      return matchSoftware(text, 'generated');
    case 'softwareagent':
      return matchSoftware(text, 'altered');
    case 'aisystemused':
      return text && { kind: 'altered', generator: findGenerator(text) };
    case 'credit':
      return CREDIT_MARKS.get(text);
    case 'invokeai_metadata':
    case 'invokeai_graph':
    case 'sd-metadata':
      return { kind: 'generated', generator: 'InvokeAI' };
    case 'fooocus_scheme':
      return { kind: 'generated', generator: 'Fooocus' };
    case 'negative_prompt':
    case 'num_inference_steps':
      return { kind: 'generated' };
    default:
      return undefined;
  }
}
