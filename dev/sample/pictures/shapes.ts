import { seededRandom } from '../seededRandom';

/** A piece of SVG, drawn around the point 0, 0 as seen from above. */
export type Shape = string;

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
export const CHINA = '#FCFAF5';

export const disc = (r: number, fill: string): Shape => `<circle r="${r}" fill="${fill}"/>`;

export const oval = (rx: number, ry: number, fill: string): Shape =>
  `<ellipse rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const ring = (r: number, width: number, stroke: string): Shape =>
  `<circle r="${r}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;

export const slab = (width: number, height: number, corner: number, fill: string): Shape =>
  `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;

export const outline = (d: string, fill: string): Shape => `<path d="${d}" fill="${fill}"/>`;

export const line = (d: string, width: number, stroke: string): Shape =>
  `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;

export const at = (x: number, y: number, shape: Shape, turn = 0, scale = 1): Shape =>
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${shape}</g>`;

/** Casts a soft shadow on what lies under it. */
export const raised = (...shapes: Shape[]): Shape =>
  `<g filter="url(#shadow)">${shapes.join('')}</g>`;

/** Spreads pieces over a disc as a sunflower spreads its seeds, each a little out of place. */
export function heap(count: number, r: number, ...pieces: Shape[]): Shape {
  const { between } = seededRandom(count * r);
  return Array.from({ length: count }, (_, index) => {
    const distance = r * Math.sqrt((count - index - 0.5) / count);
    const angle = index * GOLDEN_ANGLE + between(-0.15, 0.15);
    const [x, y] = [distance * Math.cos(angle), distance * Math.sin(angle)];
    return at(x, y, pieces[index % pieces.length], between(0, 360), between(0.85, 1.15));
  }).join('');
}

export const plate = (r: number, glaze = CHINA): Shape =>
  raised(disc(r, glaze)) + ring(r * 0.82, 3, '#00000010');

export const bowl = (r: number, glaze: string, filling: string): Shape =>
  raised(disc(r, glaze)) + disc(r * 0.93, '#0000001C') + disc(r * 0.86, filling);

export const cup = (saucer: string, drink: Shape): Shape =>
  plate(285, saucer) +
  raised(at(215, 75, slab(130, 52, 24, CHINA), 19), disc(205, CHINA)) +
  disc(188, '#00000016') +
  drink;

const FORK =
  slab(18, 330, 9, '#C9CCCF') +
  at(0, -160, slab(54, 50, 22, '#C9CCCF')) +
  line('M-22 -165v-85M-7 -165v-88M7 -165v-88M22 -165v-85', 9, '#C9CCCF');
const SPOON = slab(18, 330, 9, '#C9CCCF') + at(0, -195, oval(38, 56, '#C9CCCF'));

/** The whole picture: a dish on a cloth, between a fork and a spoon. */
export function laidTable(cloth: string, dish: Shape[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="-480 -360 960 720">
    <filter id="shadow" x="-60%" y="-60%" width="220%" height="220%" color-interpolation-filters="sRGB">
      <feDropShadow dx="4" dy="8" stdDeviation="8" flood-color="#2B1A0C" flood-opacity="0.3"/>
    </filter>
    ${slab(960, 720, 0, cloth)}
    ${at(-400, 50, raised(FORK))}${at(400, 50, raised(SPOON))}
    ${dish.join('')}
  </svg>`;
}
