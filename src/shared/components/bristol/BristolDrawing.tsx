import type { ReactElement } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';
import type { BristolType } from '@/domain/bristol';
import { DRAWING_BOX, TYPE_DRAWINGS } from './typeDrawings';

interface BristolDrawingProps {
  type: BristolType;
  width: number;
  colour: string;
}

export function BristolDrawing({ type, width, colour }: BristolDrawingProps): ReactElement {
  const { blobs = [], shape, line } = TYPE_DRAWINGS[type];
  const height = (width * DRAWING_BOX.height) / DRAWING_BOX.width;

  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`0 0 ${DRAWING_BOX.width} ${DRAWING_BOX.height}`}
    >
      {blobs.map(([cx, cy, rx, ry]) => (
        <Ellipse key={`${cx},${cy}`} cx={cx} cy={cy} rx={rx} ry={ry} fill={colour} />
      ))}
      {shape !== undefined && <Path d={shape} fill={colour} />}
      {line && (
        <Path
          d={line.path}
          fill="none"
          stroke={colour}
          strokeWidth={line.width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
