import { Zip, ZipPassThrough } from 'fflate';
import type { ByteSink } from '../bytes';

export interface ZipWriter {
  /** Starts a file, which must be closed before the next is added. */
  add: (path: string) => { append: ByteSink; close: () => void };
  end: () => void;
}

/** Passes each part straight on. Nothing is compressed, since the bulk of a backup is JPEG. */
export function zipWriter(sink: ByteSink): ZipWriter {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    sink(bytes);
  });

  return {
    add(path) {
      const file = new ZipPassThrough(path);
      zip.add(file);
      return {
        append: (bytes) => file.push(bytes),
        close: () => file.push(new Uint8Array(), true),
      };
    },
    end: () => zip.end(),
  };
}
