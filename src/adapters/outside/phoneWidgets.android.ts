import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import type { WidgetTap } from '@/domain/inbox/inboxEntry';
import type { WidgetFace } from '@/domain/inbox/widgetFace';
import type { Instant } from '@/domain/time';
import type { WidgetAnswers, Widgets } from '@/services/Widgets';
import { WIDGET_NAMES, widgetPicture } from './android/widgetPicture';
import { shownFace } from './shownFace';

/** Other apps can read a widget's picture, so the time of a tap does not stay on it. */
const NOTICE_MS = 8000;

/** `tappedAt` comes from our patch to the library. */
type ClickData = WidgetTap & { tappedAt: Instant };

export function phoneWidgets(): Widgets {
  /** By widget id. */
  const notices = new Map<number, { text: string }>();
  const { show, dropDrink } = shownFace(drawAll);

  function drawAll(face: WidgetFace): void {
    for (const widgetName of WIDGET_NAMES) {
      void requestWidgetUpdate({
        widgetName,
        renderWidget: (info) => widgetPicture(info, face, notices.get(info.widgetId)?.text),
      });
    }
  }

  async function answer(task: WidgetTaskHandlerProps, answers: WidgetAnswers): Promise<void> {
    const { widgetId } = task.widgetInfo;
    const draw = (): void =>
      task.renderWidget(
        widgetPicture(task.widgetInfo, answers.face(), notices.get(widgetId)?.text),
      );
    if (task.widgetAction !== 'WIDGET_CLICK') return draw();

    const { tappedAt, ...tap } = task.clickActionData as ClickData;
    const notice = { text: answers.log(tap, tappedAt) };
    notices.set(widgetId, notice);
    draw();

    // With the app closed, timers run only for as long as a task does.
    await new Promise((resolve) => setTimeout(resolve, NOTICE_MS));
    if (notices.get(widgetId) !== notice) return;
    notices.delete(widgetId);
    draw();
  }

  return {
    system: 'android',
    show,
    answerWith: (answers) => registerWidgetTaskHandler((task) => answer(task, answers)),
    clear: () => {
      notices.clear();
      dropDrink();
    },
  };
}
