/** The folder where widgets and voice leave entries, one file each, for the app to take in. */
export interface Inbox {
  /** The names of the waiting files. */
  list: () => string[];
  read: (name: string) => string;
  /** A reader sees the whole file or none of it. */
  add: (id: string, content: string) => void;
  remove: (name: string) => void;
  /** Keeps the file, and no longer lists it. */
  setAside: (name: string) => void;
  /** Calls `listener` when files come or go, and gives the way to stop. */
  watch: (listener: () => void) => () => void;
  /** Drops every waiting and set-aside entry. */
  clear: () => void;
}
