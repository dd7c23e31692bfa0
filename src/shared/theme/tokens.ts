export type Hex = `#${string}`;

export interface Palette {
  page: Hex;
  card: Hex;
  well: Hex;
  ink: Hex;
  onInk: Hex;
  muted: Hex;
  hairline: Hex;
  outline: Hex;
  scrim: Hex;
}

export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: {
    page: '#F5F2ED',
    card: '#FFFFFF',
    well: '#F1EDE7',
    ink: '#1A1815',
    onInk: '#FBFAF8',
    muted: '#655F57',
    hairline: '#E6E1D9',
    outline: '#CFC9BF',
    scrim: '#1A181580',
  },
  dark: {
    page: '#131210',
    card: '#1E1C1A',
    well: '#2A2825',
    ink: '#F3F0EB',
    onInk: '#1A1815',
    muted: '#ABA59C',
    hairline: '#302D29',
    outline: '#4A4640',
    scrim: '#000000A6',
  },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 12, card: 18, sheet: 24, pill: 999 } as const;

export const GUTTER = space.lg;

/** The least height and width of anything that can be tapped. */
export const TOUCH_SIZE = 44;

export const typeface = { regular: 'Pretendard-Regular', strong: 'Pretendard-SemiBold' } as const;

export const textSizes = {
  title: { fontSize: 28, lineHeight: 34 },
  heading: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  small: { fontSize: 12, lineHeight: 16 },
} as const;

/** How far text may grow where its room is fixed: a digit in a disc, a segment, a title. */
export const TIGHT_TEXT_SCALE = 1.3;
