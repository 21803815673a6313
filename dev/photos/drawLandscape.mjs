import sharp from 'sharp';

// Top of the sky, horizon, sun, hills.
const PALETTES = {
  alps: ['#3f86d4', '#d9eefb', '#ffffff', '#1c3f5e'],
  aurora: ['#120a3c', '#19d3a2', '#e9fff6', '#0a0730'],
  dawn: ['#6a7fdb', '#ffd3b0', '#fff6dd', '#43356b'],
  dunes: ['#58a9d6', '#fbe9c6', '#fffbe8', '#a8501c'],
  forest: ['#9cc7c2', '#f1f4dc', '#fffef2', '#15432f'],
  meadow: ['#4aa8f0', '#e6f6ff', '#fff3a8', '#3c7d1f'],
  neon: ['#2a0a5e', '#ff4fa3', '#ffe066', '#1b0640'],
  sunset: ['#54307a', '#ff9a4a', '#ffe9a8', '#3a1230'],
};
const RIDGE_COUNT = 4;

function drawRidge(index, phase, color) {
  const points = Array.from({ length: 101 }, (_, x) => {
    const angle = x / (9 + index * 4) + phase * (index + 1);
    const y = 52 + index * 10 + 6 * Math.sin(angle) + (2 - index / 2) * Math.sin(angle * 2.7 + phase);
    return `${x},${y}`;
  });
  return `<polygon points="0,100 ${points.join(' ')} 100,100" fill="${color}" opacity="${0.3 + index * 0.17}"/>`;
}

/** Returns a sharp instance. `scene` is a key of PALETTES; `phase` varies the hills and the sun. */
export function drawLandscape({ scene, width, height, phase = 0 }) {
  const [skyColor, horizonColor, sunColor, hillColor] = PALETTES[scene];
  const sun = `cx="${50 + 24 * Math.sin(phase * 2)}" cy="31" fill="${sunColor}"`;
  const ridges = Array.from({ length: RIDGE_COUNT }, (_, index) => drawRidge(index, phase, hillColor));
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100"
        preserveAspectRatio="xMidYMid slice">
      <linearGradient id="sky" x2="0" y2="0.65">
        <stop stop-color="${skyColor}"/><stop offset="1" stop-color="${horizonColor}"/>
      </linearGradient>
      <rect width="100" height="100" fill="url(#sky)"/>
      <circle ${sun} r="11" opacity="0.2"/><circle ${sun} r="7"/>
      ${ridges.join('')}
    </svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}
