import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BACKGROUND = '<rect x="-512" y="-512" width="1024" height="1024" fill="#15171A" />';
const CORNER_PATH = 'M-340 -190 V-280 Q-340 -340 -280 -340 H-190';

// The scanner's four corners around a shield with an open eye, centred on the origin.
const MARK = `
  <g fill="none" stroke="#FFD60A" stroke-width="48" stroke-linecap="round">
    ${[0, 90, 180, 270].map((angle) => `<path d="${CORNER_PATH}" transform="rotate(${angle})" />`).join('')}
  </g>
  <path fill="#30D158" d="M0 -250 Q95 -190 205 -178 V-10 Q205 165 0 262 Q-205 165 -205 -10 V-178 Q-95 -190 0 -250 Z" />
  <path fill="#FFFFFF" d="M-148 -14 Q0 -180 148 -14 Q0 152 -148 -14 Z" />
  <circle cy="-14" r="58" fill="#15171A" />
  <circle cx="20" cy="-35" r="16" fill="#FFFFFF" />`;

const IMAGES = [
  { name: 'icon', size: 1024, markScale: 1, isOpaque: true },
  // Android crops an adaptive icon and a splash icon to a circle.
  { name: 'adaptive-icon', size: 1024, markScale: 0.62 },
  { name: 'splash', size: 512, markScale: 1 },
];

for (const { name, size, markScale, isOpaque } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-512 -512 1024 1024">
    ${isOpaque ? BACKGROUND : ''}<g transform="scale(${markScale})">${MARK}</g></svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store rejects an icon with an alpha channel.
  if (isOpaque) image.removeAlpha();
  await image.png().toFile(fileURLToPath(new URL(`../assets/images/${name}.png`, import.meta.url)));
}
