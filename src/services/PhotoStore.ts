export interface PhotoSize {
  /** In pixels. */
  longSide: number;
  /** JPEG quality, from 0 to 1. */
  quality: number;
}

/** The folder of the diary's photos, which are JPEG files without metadata. */
export interface PhotoStore {
  uriOf: (fileName: string) => string;
  list: () => string[];
  read: (fileName: string) => Promise<Uint8Array>;
  write: (fileName: string, jpeg: Uint8Array) => Promise<void>;
  /** A smaller copy, as base64. */
  shrink: (fileName: string, size: PhotoSize) => Promise<string>;
  remove: (fileName: string) => void;
  /** Removes every photo, and every copy in a cache. */
  clear: () => Promise<void>;
}
