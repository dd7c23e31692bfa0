import type { WidgetFace } from '@/domain/inbox/widgetFace';

interface ShownFace {
  show: (face: WidgetFace) => void;
  dropDrink: () => void;
}

/** Remembers what the widgets show, so that the phone is asked to redraw only for a change. */
export function shownFace(draw: (face: WidgetFace) => void): ShownFace {
  let shown: WidgetFace | undefined;

  function replaceWith(face: WidgetFace): void {
    draw(face);
    shown = face;
  }

  return {
    show: (face) => {
      if (JSON.stringify(face) !== JSON.stringify(shown)) replaceWith(face);
    },
    dropDrink: () => {
      if (shown) replaceWith({ ...shown, drink: null });
    },
  };
}
