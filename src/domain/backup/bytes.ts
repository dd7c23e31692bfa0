/** A file that is read a part at a time. */
export interface ByteSource {
  size: number;
  read: (start: number, length: number) => Promise<Uint8Array>;
}

/** Takes the next part of a file that is being written. */
export type ByteSink = (bytes: Uint8Array) => void;
