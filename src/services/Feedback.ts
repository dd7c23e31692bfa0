export interface Question {
  title: string;
  message: string;
  /** The label of the button that destroys something. */
  confirm: string;
  cancel: string;
}

/** The phone's own ways to ask and to answer. */
export interface Feedback {
  confirm: (question: Question) => Promise<boolean>;
  /** A haptic tick for a saved entry. */
  tick: () => void;
  /** Speaks through the screen reader, when one is on. */
  announce: (message: string) => void;
  openSystemSettings: () => void;
}
