// Every record has a JSON string or a "name: value" pair, which most fields lack.
const RECORD_SYNTAX = /"|: /;

// Machine-written records, which tools put in whichever field the format offers. Every pattern of an
// entry must match, and each is syntax rather than a name, so that no caption matches by chance.
const RECORDS = [
  {
    mark: { kind: 'generated', generator: 'Stable Diffusion' },
    patterns: [/Steps: \d+,/, /(?:Sampler: \w|CFG [Ss]cale: \d)/, /Seed: -?\d/],
  },
  {
    // A graph with no sampler, seed or prompt only resized or retouched an existing picture.
    mark: { kind: 'generated', generator: 'ComfyUI' },
    patterns: [/"(?:class_type|last_node_id)"/, /Sampler|TextEncode|"(?:seed|noise_seed|prompt)": ?[\d"[]/],
  },
  {
    // NovelAI, SwarmUI, Fooocus, Draw Things and Easy Diffusion write their settings as JSON.
    mark: { kind: 'generated' },
    patterns: [
      /"seed" ?:/i,
      /"(?:(?:positive_?|negative_?)?prompt|uc)" ?:/i,
      /"(?:steps|num_inference_steps|sampler(?:_name)?|cfg_?scale|guidance_?scale|model)" ?:/i,
    ],
  },
  {
    mark: { kind: 'generated', generator: 'Midjourney' },
    patterns: [/Job ID: [\da-f]{8}-[\da-f-]{27}/, / --(?:ar|v|niji|stylize|style|s|chaos|sref|raw|profile) /],
  },
  { mark: { kind: 'generated', generator: 'Grok' }, patterns: [/^Signature: [A-Za-z\d+/]{64}/] },
  // China's AIGC label (GB 45438-2025): 1 is certain, 2 possible and 3 suspected. It also covers AI edits.
  { mark: { kind: 'altered' }, patterns: [/"ContentProducer\\?"/, /"Label\\?" ?: ?\\?"?1/] },
  { mark: { kind: 'suspected' }, patterns: [/"ContentProducer\\?"/, /"Label\\?" ?: ?\\?"?[23]/] },
  // Samsung's generative edit, written after the end of the JPEG.
  { mark: { kind: 'altered', generator: 'Galaxy AI' }, patterns: [/"genAIType\\*" ?: ?[1-9]/] },
];

/** The mark of a field whose text is a generator's own record. */
export function matchRecord({ text }) {
  if (!RECORD_SYNTAX.test(text)) return undefined;
  return RECORDS.find(({ patterns }) => patterns.every((pattern) => pattern.test(text)))?.mark;
}
