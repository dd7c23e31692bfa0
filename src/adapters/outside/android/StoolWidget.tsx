'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';
import type { WidgetTap } from '@/domain/inbox/inboxEntry';
import {
  inTwoRows,
  type TypeButton,
  type WidgetColours,
  type WidgetFace,
} from '@/domain/inbox/widgetFace';
import { BAND, TILE, WidgetCard } from './WidgetCard';

/** Seven buttons of 36 dp, with their gaps and the card's padding. */
const ONE_ROW_WIDTH = 292;

interface StoolWidgetProps {
  face: WidgetFace;
  colours: WidgetColours;
  notice: string | undefined;
  width: number;
}

export function StoolWidget({ face, width, ...card }: StoolWidgetProps): ReactElement {
  const isWide = width >= ONE_ROW_WIDTH;
  const rows = isWide ? [face.types] : inTwoRows(face.types);

  return (
    <WidgetCard title={face.words.stoolTitle} {...card}>
      <FlexWidget style={{ ...BAND, flexGap: 4 }}>
        {rows.map((row) => (
          <FlexWidget key={row[0].bristol} style={{ ...BAND, flexDirection: 'row', flexGap: 4 }}>
            {row.map((button) => (
              <TypeKey key={button.bristol} {...button} isNamed={isWide} />
            ))}
          </FlexWidget>
        ))}
      </FlexWidget>
    </WidgetCard>
  );
}

interface TypeKeyProps extends TypeButton {
  isNamed: boolean;
}

function TypeKey({ bristol, name, spoken, fill, mark, isNamed }: TypeKeyProps): ReactElement {
  return (
    <FlexWidget
      accessibilityLabel={spoken}
      clickAction="LOG"
      clickActionData={{ kind: 'movement', bristol } satisfies WidgetTap}
      style={{ ...TILE, flex: 1, width: 0, height: 'match_parent', backgroundColor: fill }}
    >
      <TextWidget
        text={String(bristol)}
        allowFontScaling={false}
        style={{ fontSize: 20, fontWeight: '600', color: mark }}
      />
      {isNamed && (
        <TextWidget
          text={name}
          maxLines={2}
          allowFontScaling={false}
          style={{ height: 32, fontSize: 10, textAlign: 'center', color: mark }}
        />
      )}
    </FlexWidget>
  );
}
