import { mkdirSync, readFileSync } from 'node:fs';
import sharp, { type Sharp } from 'sharp';
import { PALETTES } from '@/shared/theme/tokens';

const SIDE = 1024;
const FOLDER = 'assets/images';

/** The mark in one colour, centred on a clear square. */
function mark(colour: string, markSide: number): Sharp {
  const svg = readFileSync('assets/mark.svg', 'utf8').replace('currentColor', colour);
  const margin = (SIDE - markSide) / 2;
  return sharp(Buffer.from(svg)).resize(markSide).extend({
    top: margin,
    right: margin,
    bottom: margin,
    left: margin,
    background: 'transparent',
  });
}

async function main(): Promise<void> {
  const { light, dark } = PALETTES;
  mkdirSync(FOLDER, { recursive: true });

  // The App Store refuses an icon that has an alpha channel.
  await sharp(await mark(light.page, 620).toBuffer())
    .flatten({ background: light.ink })
    .toFile(`${FOLDER}/icon.png`);
  // Android masks all but a circle of 61% of the side.
  await mark(light.page, 460).toFile(`${FOLDER}/icon-foreground.png`);
  await mark('black', 460).toFile(`${FOLDER}/icon-monochrome.png`);
  await mark(light.ink, 640).toFile(`${FOLDER}/splash.png`);
  await mark(dark.ink, 640).toFile(`${FOLDER}/splash-dark.png`);
}

void main();
