// The library calls a widget's components as plain functions, where the compiler's hook would throw.
'use no memo';

import type { PropsWithChildren, ReactElement } from 'react';
import { FlexWidget, TextWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import type { WidgetColours } from '@/domain/inbox/widgetFace';

/** An equal share of a column's height. */
export const BAND: FlexWidgetStyle = { flex: 1, height: 0, width: 'match_parent' };

export const TILE: FlexWidgetStyle = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: 12,
};

interface WidgetCardProps extends PropsWithChildren {
  title: string;
  /** The outcome of a tap, in the title's place. */
  notice: string | undefined;
  colours: WidgetColours;
}

export function WidgetCard({ title, notice, colours, children }: WidgetCardProps): ReactElement {
  return (
    <FlexWidget
      accessibilityLabel={notice ?? title}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: 8,
        borderRadius: 20,
        backgroundColor: colours.card,
      }}
    >
      <TextWidget
        text={notice ?? title}
        maxLines={1}
        truncate="END"
        style={{
          margin: 6,
          fontSize: 13,
          fontWeight: '600',
          color: notice ? colours.ink : colours.muted,
        }}
      />
      {children}
    </FlexWidget>
  );
}
