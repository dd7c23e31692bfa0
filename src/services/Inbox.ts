export interface Inbox {
  /** Drops every waiting and set-aside entry. */
  clear: () => void;
}
