import { at, disc, heap, line, outline, oval, raised, ring, slab, type Shape } from './shapes';

export const leaf = (fill: string): Shape =>
  outline('M-62 0C-40 -52 30 -52 66 0C30 52 -40 52 -62 0', fill) +
  line('M-56 0H48M-14 0l24 -20M-14 0l24 20', 3, '#FFFFFF45');

export const rice = (r: number): Shape =>
  disc(r, '#EBE2CE') + heap(r * 4, r, oval(11, 4.5, '#FFFDF6'), oval(11, 4.5, '#F6EFDF'));

export const strips = (...fills: string[]): Shape =>
  raised(heap(26, 52, ...fills.map((fill) => slab(74, 14, 7, fill))));

export const BLUEBERRY =
  disc(21, '#39447F') + at(-5, -6, disc(12, '#56649F')) + disc(4.5, '#232A55');

export const STRAWBERRY =
  outline('M0 44C-52 6 -42 -42 0 -34C42 -42 52 6 0 44', '#D8343C') +
  outline('M0 28C-28 2 -24 -24 0 -20C24 -24 28 2 0 28', '#F58E86');

export const BANANA = disc(38, '#EDD58B') + disc(33, '#FAEDBB') + heap(5, 12, disc(2.5, '#A98C55'));

export const TOMATO =
  disc(29, '#D93A2B') + disc(21, '#EE6A45') + heap(5, 15, oval(4, 2, '#F9D27A'));

export const CUCUMBER =
  disc(37, '#3C7A3A') + disc(32, '#DDEEB9') + heap(6, 17, oval(5, 2.5, '#B3D088'));

export const CHICKEN =
  slab(150, 46, 20, '#D49A55') +
  at(0, 4, slab(138, 32, 14, '#F0D3A2')) +
  line('M-44 -16l12 28M-6 -16l12 28M32 -16l12 28', 6, '#9A5E2C');

export const FRIED_EGG = raised(
  outline(
    'M-98 -8C-104 -70 -30 -104 22 -88C84 -88 112 -24 92 22C84 86 10 98 -34 82C-80 74 -94 34 -98 -8',
    '#FFFEF9',
  ),
  disc(42, '#F7A91E'),
  at(-12, -14, oval(13, 8, '#FFD97A'), -35),
);

const SLICE = 'M-112 128V-50C-160 -150 160 -150 112 -50V128Q0 142 -112 128';
export const TOAST = raised(
  outline(SLICE, '#A9672D'),
  at(0, 0, outline(SLICE, '#E8BC74'), 0, 0.88),
);

export const TACO = raised(
  oval(205, 84, '#DFAE55'),
  oval(196, 74, '#F2CE7E'),
  ...[-125, -62, 0, 62, 125].map((x) =>
    at(
      x,
      0,
      heap(24, 38, disc(13, '#7A4224'), disc(11, '#96552D')) +
        heap(
          7,
          34,
          slab(40, 9, 4, '#7DB548'),
          slab(19, 19, 4, '#DB402D'),
          slab(30, 7, 3, '#FFF0C2'),
        ),
      x,
    ),
  ),
);

export const SALMON = raised(
  slab(160, 340, 40, '#D9683C'),
  at(-4, -4, slab(144, 322, 34, '#F48E5E')),
  ...[-120, -70, -20, 30, 80].map((y) => line(`M-60 ${y}Q0 ${y + 56} 54 ${y + 6}`, 6, '#FFCDAE')),
);

export const LEMON = raised(
  disc(52, '#F2C92E'),
  disc(45, '#FFF8D6'),
  disc(40, '#F9E267'),
  line('M-40 0H40M-20 -35L20 35M20 -35L-20 35', 4, '#FFF8D6'),
);

export const PEA = disc(14, '#5C9E38') + at(-3, -4, disc(7, '#86C255'));
export const SPRING_ONION = ring(11, 7, '#6DB04A');
export const SESAME = oval(6, 3, '#FBEFD0');
export const PANCAKE = raised(disc(205, '#F0CD8B'), disc(188, '#DDA052'), disc(150, '#D4913F'));
