import type { BristolType } from '@/domain/bristol';
import type { Hex } from './tokens';

const LIGHT_DIGIT = '#FFFFFF';
const DARK_DIGIT = '#1A1815';

/** The same in both themes. `mark` is for a digit, word or drawing on the fill. */
export const TYPE_COLOURS: Record<BristolType, { fill: Hex; mark: Hex }> = {
  1: { fill: '#B93A32', mark: LIGHT_DIGIT },
  2: { fill: '#EA8C82', mark: DARK_DIGIT },
  3: { fill: '#8CC49A', mark: DARK_DIGIT },
  4: { fill: '#27794F', mark: LIGHT_DIGIT },
  5: { fill: '#B5DBA6', mark: DARK_DIGIT },
  6: { fill: '#F7B26A', mark: DARK_DIGIT },
  7: { fill: '#E67E22', mark: DARK_DIGIT },
};
