import type { WidgetFace } from '@/domain/inbox/widgetFace';
import type { WidgetAnswers, Widgets } from '@/services/Widgets';

export function fakeWidgets() {
  const widgets: Widgets & { face?: WidgetFace; answers?: WidgetAnswers } = {
    system: 'ios',
    show: (face) => void (widgets.face = face),
    answerWith: (answers) => void (widgets.answers = answers),
    clear: () => void (widgets.face &&= { ...widgets.face, drink: null }),
  };
  return widgets;
}
