export interface Printer {
  /** Removes the PDFs that were made for sharing. */
  clear: () => void;
}
