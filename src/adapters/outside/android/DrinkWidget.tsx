'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type ClickActionProps,
} from 'react-native-android-widget';
import type { WidgetTap } from '@/domain/inbox/inboxEntry';
import type { WidgetColours, WidgetFace } from '@/domain/inbox/widgetFace';
import { BAND, TILE, WidgetCard } from './WidgetCard';

const CUP = 'M7,9h30v14q0,10 -10,10h-10q-10,0 -10,-10zM37,12h3a5.5,5.5 0 0 1 0,11h-3M5,39h34';

interface DrinkWidgetProps {
  face: WidgetFace;
  colours: WidgetColours;
  notice: string | undefined;
}

export function DrinkWidget({ face, colours, notice }: DrinkWidgetProps): ReactElement {
  const { drink, words } = face;
  const label = drink ?? words.noDrink;
  const click: ClickActionProps = drink
    ? { clickAction: 'LOG', clickActionData: { kind: 'drink', text: drink } satisfies WidgetTap }
    : { clickAction: 'OPEN_URI', clickActionData: { uri: 'afterfork://meal/new' } };

  return (
    <WidgetCard title={words.drinkTitle} notice={notice} colours={colours}>
      <FlexWidget
        {...click}
        accessibilityLabel={label}
        style={{ ...BAND, ...TILE, padding: 4, backgroundColor: colours.well }}
      >
        <SvgWidget svg={cupIn(colours.ink)} style={{ width: 32, height: 32 }} />
        <TextWidget
          text={label}
          maxLines={2}
          truncate="END"
          style={{ fontSize: 16, fontWeight: '600', textAlign: 'center', color: colours.ink }}
        />
      </FlexWidget>
    </WidgetCard>
  );
}

function cupIn(colour: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
    <path d="${CUP}" fill="none" stroke="${colour}" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}
