export interface Widgets {
  /** Takes all that came from the diary off the widgets, the time of the last tap included. */
  clear: () => void;
}
