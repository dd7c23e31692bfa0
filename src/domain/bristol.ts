export const BRISTOL_TYPES = [1, 2, 3, 4, 5, 6, 7] as const;
export type BristolType = (typeof BRISTOL_TYPES)[number];

export const BANDS = ['hard', 'normal', 'loose'] as const;
export type Band = (typeof BANDS)[number];

export type Consistency = 'veryHard' | 'hard' | 'firm' | 'smooth' | 'soft' | 'mushy' | 'watery';

/** The one place that says what a type means. Consistency is never asked for and never stored. */
const SCALE: Record<BristolType, { consistency: Consistency; band: Band }> = {
  1: { consistency: 'veryHard', band: 'hard' },
  2: { consistency: 'hard', band: 'hard' },
  3: { consistency: 'firm', band: 'normal' },
  4: { consistency: 'smooth', band: 'normal' },
  5: { consistency: 'soft', band: 'normal' },
  6: { consistency: 'mushy', band: 'loose' },
  7: { consistency: 'watery', band: 'loose' },
};

const IDEAL_TYPE = 4;

export type TypeCounts = Record<BristolType, number>;

export function isBristolType(value: unknown): value is BristolType {
  return BRISTOL_TYPES.some((type) => type === value);
}

/** Only the digit itself names a type: "4.5", "06" and "six" do not. */
export function typeFromText(text: string): BristolType | undefined {
  return BRISTOL_TYPES.find((type) => String(type) === text.trim());
}

export function consistencyOf(type: BristolType): Consistency {
  return SCALE[type].consistency;
}

export function bandOf(type: BristolType): Band {
  return SCALE[type].band;
}

export function typesIn(band: Band): BristolType[] {
  return BRISTOL_TYPES.filter((type) => bandOf(type) === band);
}

/** The type furthest from 4. On a tie the looser one wins. */
export function worstType(types: readonly BristolType[]): BristolType | undefined {
  const distance = (type: BristolType): number => Math.abs(type - IDEAL_TYPE);
  return [...types].sort((a, b) => distance(b) - distance(a) || b - a)[0];
}

export function countTypes(types: Iterable<BristolType>): TypeCounts {
  const counts: TypeCounts = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0, 6: 0, 7: 0 };
  for (const type of types) counts[type] += 1;
  return counts;
}

export function countInBand(counts: TypeCounts, band: Band): number {
  return typesIn(band).reduce((sum, type) => sum + counts[type], 0);
}
