import sharp from 'sharp';

const SHAPES = {
  bag: (color) => `
    <path d="M22 12h56l-3 10q8 28 0 56l3 10H22l3-10q-8-28 0-56z" fill="${color}"/>
    <path d="M24 19h52M24 81h52" stroke="#000" stroke-opacity=".2" stroke-width="2"/>`,
  jar: (color) => `
    <rect x="23" y="24" width="54" height="64" rx="13" fill="${color}"/>
    <rect x="27" y="12" width="46" height="15" rx="4" fill="#D9A441"/>`,
  box: (color) => `
    <rect x="24" y="10" width="52" height="80" rx="3" fill="${color}"/>
    <rect x="24" y="76" width="52" height="8" fill="#000" fill-opacity=".2"/>`,
  can: (color) => `
    <rect x="32" y="10" width="36" height="80" rx="4" fill="#B8BCC4"/>
    <rect x="29" y="15" width="42" height="70" rx="6" fill="${color}"/>`,
};

/** Writes a PNG of a made-up package. `shape` is a key of SHAPES. */
export function drawPackage(filePath, { shape, color }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300" viewBox="0 0 100 100">
    ${SHAPES[shape](color)}
    <circle cx="50" cy="52" r="16" fill="#FFF8EC"/>
    <path d="M42 60q-2-18 17-17q1 18-17 17z" fill="${color}"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toFile(filePath);
}
