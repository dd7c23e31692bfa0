// Draws the JPEGs beside this file: npx tsx dev/sample/pictures/draw.ts
import { join } from 'node:path';
import sharp from 'sharp';
import * as food from './ingredients';
import {
  at,
  bowl,
  CHINA,
  cup,
  disc,
  heap,
  laidTable,
  line,
  outline,
  oval,
  plate,
  raised,
  ring,
  slab,
} from './shapes';

const HEART = 'M0 96C-150 0 -90 -120 0 -52C90 -120 150 0 0 96';

const PICTURES = {
  bagel: laidTable('#9DB7C4', [
    plate(325),
    at(-88, -78, raised(ring(102, 118, '#C27D35'), ring(102, 70, '#D89A4C'))),
    at(-88, -78, heap(70, 145, food.SESAME)),
    at(88, 84, raised(ring(102, 118, '#E2B673')) + raised(ring(100, 84, '#FFFDF4'))),
    at(88, 84, line('M-96 -20A98 98 0 0 1 40 -90M98 20A100 100 0 0 1 -30 96', 6, '#EFE8D6')),
  ]),
  bibimbap: laidTable('#C9A57B', [
    bowl(330, '#33302E', '#EBE2CE'),
    food.rice(270),
    at(0, -185, food.strips('#EE8A2B', '#F6A444')),
    at(160, -92, food.strips('#2F6F35', '#48893F')),
    at(160, 92, food.strips('#6E3B21', '#8B4F2B')),
    at(0, 185, food.strips('#F1DC8E', '#FAF0C8')),
    at(-160, 92, food.strips('#CE4125', '#E5683A')),
    at(-160, -92, food.strips('#8FBF57', '#C4DF94')),
    at(0, 0, food.FRIED_EGG, 0, 1.15),
  ]),
  coffee: laidTable('#D8C3A5', [
    cup('#5F7F78', disc(174, '#A9703C') + at(3, 4, disc(163, '#3F2313'))),
    line('M-118 -48A128 128 0 0 1 -40 -120', 12, '#FFFFFF30'),
  ]),
  eggs: laidTable('#A9B99A', [
    plate(330),
    at(-122, -30, food.TOAST + at(0, 10, food.FRIED_EGG), -12),
    at(122, 20, food.TOAST + at(0, 10, food.FRIED_EGG, 80), 10),
    heap(34, 190, slab(14, 5, 2, '#4F9440'), disc(2.5, '#43342A')),
    at(-60, 215, raised(heap(3, 44, food.TOMATO))),
  ]),
  kimchiStew: laidTable('#D3B48C', [
    bowl(325, '#2F2B29', '#C53E1B'),
    heap(60, 255, disc(11, '#E2702A'), slab(70, 36, 14, '#DE5A28'), slab(56, 28, 12, '#EE9150')),
    heap(9, 200, slab(58, 36, 14, '#9C5A3A')),
    ...[-70, 0, 70].map((x) => at(x + 30, x / 3 + 40, raised(slab(74, 116, 9, '#FCF0D8')), 18)),
    at(-50, -90, raised(heap(16, 74, food.SPRING_ONION))),
  ]),
  latte: laidTable('#B8A089', [
    cup('#E9DCC8', disc(174, '#9A5A28') + disc(158, '#C48748')),
    outline(HEART, '#FBF1DF'),
    at(0, 0, line(HEART, 8, '#D6A46B'), 0, 0.68),
    at(0, 0, line(HEART, 12, '#D6A46B'), 0, 0.36),
  ]),
  oatmeal: laidTable('#C7B8A3', [
    bowl(320, '#6C8EA4', '#E6D3AC'),
    heap(380, 262, oval(13, 8, '#F3E6C8'), oval(12, 7, '#D9C094')),
    at(50, -20, raised(heap(9, 135, food.BANANA))),
    line('M-190 -60Q-40 -190 -150 40T-70 90T40 170', 13, '#E09A1FCC'),
  ]),
  pancakes: laidTable('#D9B8AE', [
    plate(330),
    at(-34, 14, food.PANCAKE),
    at(-10, -18, food.PANCAKE),
    outline(
      'M-110 -60C-70 -150 90 -130 100 -40C150 60 40 60 10 100C-60 130 -140 30 -110 -60',
      '#A85A14B0',
    ),
    at(-14, -30, raised(slab(70, 62, 10, '#FCE9A0')), 18),
    at(150, 150, raised(heap(5, 84, food.STRAWBERRY))),
    at(-110, 170, raised(heap(9, 70, food.BLUEBERRY))),
  ]),
  salad: laidTable('#DCC7A6', [
    bowl(330, CHINA, '#3F7433'),
    heap(
      64,
      232,
      food.leaf('#5E9E3F'),
      food.leaf('#8CC152'),
      food.leaf('#B2D672'),
      food.leaf('#477F38'),
    ),
    raised(heap(14, 240, food.TOMATO, food.CUCUMBER, ring(28, 7, '#9B5490'))),
    ...[-78, -26, 26, 78].map((y) => at(y / 3, y, raised(food.CHICKEN), -18, 1.1)),
  ]),
  salmon: laidTable('#BFA88C', [
    plate(330, '#4E6B7A'),
    at(105, -105, raised(food.rice(115))),
    at(115, 125, raised(heap(58, 92, food.PEA))),
    at(-115, 0, food.SALMON, 10),
    at(-70, 175, food.LEMON),
  ]),
  tacos: laidTable('#C98563', [
    plate(335),
    ...[-150, -20, 110].map((y) => at(y / 5, y, food.TACO, -12)),
    at(
      70,
      240,
      bowl(72, '#3E5C6B', '#9DBB4F') + heap(12, 46, disc(8, '#BCD36F'), disc(5, '#DB402D')),
    ),
  ]),
  yogurt: laidTable('#E3D2BC', [
    bowl(320, '#86A8B5', '#FFFCF4'),
    at(
      -105,
      45,
      raised(heap(170, 135, oval(17, 11, '#C88D44'), oval(14, 9, '#E2B570'), disc(9, '#A56B2E'))),
    ),
    at(115, -75, raised(heap(19, 102, food.BLUEBERRY))),
    at(110, 125, raised(food.leaf('#5FA04A')), -30, 0.6),
  ]),
};

for (const [name, svg] of Object.entries(PICTURES)) {
  void sharp(Buffer.from(svg))
    .jpeg({ quality: 78 })
    .toFile(join(__dirname, `${name}.jpg`));
}
