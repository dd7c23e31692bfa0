import type { ReactElement } from 'react';
import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';
import type { WidgetColours, WidgetFace } from '@/domain/inbox/widgetFace';
import { DrinkWidget } from './DrinkWidget';
import { StoolWidget } from './StoolWidget';

/** As app.config.ts names them. */
export const WIDGET_NAMES = ['StoolWidget', 'DrinkWidget'];

export function widgetPicture(
  { widgetName, width }: WidgetInfo,
  face: WidgetFace,
  notice: string | undefined,
): WidgetRepresentation {
  const inColours = (colours: WidgetColours): ReactElement =>
    widgetName === 'StoolWidget' ? (
      <StoolWidget face={face} colours={colours} notice={notice} width={width} />
    ) : (
      <DrinkWidget face={face} colours={colours} notice={notice} />
    );
  return { light: inColours(face.light), dark: inColours(face.dark) };
}
