import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { BRISTOL_TYPES, type TypeCounts } from '@/domain/bristol';
import { usePalette } from '@/shared/theme/themed';
import { TYPE_COLOURS } from '@/shared/theme/typeColours';

const BARS = { left: 10, bottom: 66, pitch: 8, width: 6, least: 2, most: 30 };

interface PageSketchProps {
  typeCounts: TypeCounts;
}

/** Page one in miniature, with the period's own types. */
export function PageSketch({ typeCounts }: PageSketchProps): ReactElement {
  const { card, well, ink, outline } = usePalette();
  const highest = Math.max(1, ...Object.values(typeCounts));

  return (
    <Svg aria-hidden width={80} height={104}>
      <Rect x={6.5} y={6.5} width={73} height={97} rx={6} fill={well} stroke={outline} />
      <Rect x={0.5} y={0.5} width={73} height={97} rx={6} fill={card} stroke={outline} />
      <Path d="M12 15h28" stroke={ink} strokeWidth={4} strokeLinecap="round" />
      <Path
        d="M11 24h40M11 76h52M11 84h36"
        stroke={outline}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {BRISTOL_TYPES.map((type, index) => {
        const height = BARS.least + (BARS.most * typeCounts[type]) / highest;
        return (
          <Rect
            key={type}
            x={BARS.left + index * BARS.pitch}
            y={BARS.bottom - height}
            width={BARS.width}
            height={height}
            rx={1}
            fill={TYPE_COLOURS[type].fill}
          />
        );
      })}
    </Svg>
  );
}
