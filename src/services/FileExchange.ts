import type { ByteSink, ByteSource } from '@/domain/backup/bytes';

export type ExportKind = 'json' | 'zip';

export interface OutgoingFile {
  append: ByteSink;
  /** Opens the share sheet, which does not tell whether the user saved the file. */
  share: () => Promise<void>;
  /** Removes a file that was not finished, or could not be shared. */
  discard: () => void;
}

export interface PickedFile extends ByteSource {
  /** Removes the app's copy. The user's own file is never changed. */
  discard: () => void;
}

/** The way that files leave the app and come into it. */
export interface FileExchange {
  /** `name` is without its ending. */
  create: (name: string, kind: ExportKind) => OutgoingFile;
  /** Gives nothing when the user closes the picker. */
  pick: () => Promise<PickedFile | undefined>;
  /** Removes every export, and every copy of a picked file. */
  clear: () => void;
}
