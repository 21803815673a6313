// Matched only against fields that name software, never against captions, keywords or people.
// A name that a camera, phone or photo editor also uses (Firefly, Gemini, Imagen, Flux) needs its qualifier.
const GENERATOR_PATTERNS = {
  'Adobe Firefly': /\badobe firefly\b/,
  'Amazon Bedrock': /\bamazon bedrock\b|\btitan image generator\b|\bnova canvas\b/,
  'Apple Image Playground': /\bimage playground\b/,
  ChatGPT: /\bchatgpt\b|\bgpt (?:4o|image)\b/,
  ComfyUI: /\bcomfyui\b/,
  'DALL·E': /\bdall[^a-z]{0,3}e\b/,
  'Draw Things': /\bdraw things\b/,
  Dreamina: /\bdreamina\b|\bseedream\b|\bjimeng\b|\bdoubao\b/,
  FLUX: /\bflux\.\d|\bblack forest labs\b/,
  Fooocus: /\bfooocus\b/,
  'Google AI': /\bgoogle (?:gemini|imagen)\b|\bmade with google ai\b|\bnano banana\b/,
  Grok: /\bgrok imagine\b|\bxai grok\b/,
  Ideogram: /\bideogram\b/,
  InvokeAI: /\binvoke ?ai\b/,
  'Leonardo.Ai': /\bleonardo[. ]ai\b/,
  'Microsoft Image Creator': /\bbing image creator\b|\bimage creator from\b|\bmicrosoft responsible ai\b/,
  Midjourney: /\bmidjourney\b/,
  NightCafe: /\bnightcafe\b/,
  NovelAI: /\bnovelai\b/,
  OpenAI: /\bopenai\b/,
  Recraft: /\brecraft\b/,
  'Stable Diffusion': /\bstable ?diffusion\b|\bstability ai\b|\bdreamstudio\b|\bsdxl\b|\bdiffusionbee\b/,
};
const MAX_NAME_LENGTH = 200;

/** The display name of the generator that `softwareName` names, or undefined. */
export function findGenerator(softwareName) {
  const normalizedName = softwareName.slice(0, MAX_NAME_LENGTH).toLowerCase().replace(/[_-]/g, ' ');
  return Object.keys(GENERATOR_PATTERNS).find((name) => GENERATOR_PATTERNS[name].test(normalizedName));
}
