import type { Paper } from '@/domain/report/paper';

export interface PrintJob {
  /** A whole page that loads nothing: its pictures are data URIs. */
  html: string;
  paper: Paper;
  fileName: string;
}

/** A PDF in the cache. */
export interface Pdf {
  /** Ends when the share sheet closes, which does not tell whether anything was sent. */
  share: () => Promise<void>;
  discard: () => void;
}

export interface Printer {
  /** Cannot be stopped, and never ends if the phone kills the web view that lays out the pages. */
  print: (job: PrintJob) => Promise<Pdf>;
  /** A failed print names no cause, so this tells a full disk from the others. */
  freeBytes: () => number;
  /** Removes the PDFs that were made for sharing. */
  clear: () => void;
}
