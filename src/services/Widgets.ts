import type { WidgetTap } from '@/domain/inbox/inboxEntry';
import type { WidgetFace } from '@/domain/inbox/widgetFace';
import type { Instant } from '@/domain/time';

/** What Android asks of the app, which it starts for this without a screen if need be. */
export interface WidgetAnswers {
  face: () => WidgetFace;
  /** Gives the line that tells the user how it went. */
  log: (tap: WidgetTap, at: Instant) => string;
}

export interface Widgets {
  /** Whose Home screen, assistant and buttons this phone has. */
  system: 'ios' | 'android';
  /** Redraws only when the face differs from the one shown. */
  show: (face: WidgetFace) => void;
  /** Missing on iOS, whose widgets draw themselves and write to the inbox in their own process. */
  answerWith?: (answers: WidgetAnswers) => void;
  /** Takes all that came from the diary off the widgets, the time of the last tap included. */
  clear: () => void;
}
