// The colours that packs print, the same in both themes. `text` has a contrast of 4.5 or more on `fill`.
const DARK_GREEN = { fill: '#038141', text: '#FFFFFF' };
const LIGHT_GREEN = { fill: '#85BB2F', text: '#000000' };
const YELLOW = { fill: '#FECB02', text: '#000000' };
const ORANGE = { fill: '#EE8100', text: '#000000' };
const RED = { fill: '#D5340B', text: '#FFFFFF' };

export const GradeColors = {
  nutriScore: { a: DARK_GREEN, b: LIGHT_GREEN, c: YELLOW, d: ORANGE, e: RED },
  nova: { 1: DARK_GREEN, 2: YELLOW, 3: ORANGE, 4: RED },
};
