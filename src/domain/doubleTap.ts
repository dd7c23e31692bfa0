/** A second tap sooner than this is a slip of the thumb, in the app and on a widget alike. */
export const DOUBLE_TAP_MS = 500;
