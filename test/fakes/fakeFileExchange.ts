import type { ByteSource } from '@/domain/backup/bytes';
import type { FileExchange } from '@/services/FileExchange';

export function sourceOf(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: async (start, length) => new Uint8Array(bytes.subarray(start, start + length)),
  };
}

/** A share sheet that keeps what it is given, and a picker whose user picks what a test says. */
export function fakeFileExchange() {
  const cached = new Set<object>();
  const shared: { name: string; bytes: Uint8Array }[] = [];
  let toPick: Uint8Array | undefined;

  function keptInCache<File extends object>(file: File) {
    cached.add(file);
    return { ...file, discard: () => void cached.delete(file) };
  }

  const exchange: FileExchange = {
    create(name, kind) {
      const parts: Uint8Array[] = [];
      return keptInCache({
        append: (bytes: Uint8Array) => void parts.push(bytes),
        share: async () =>
          void shared.push({ name: `${name}.${kind}`, bytes: Buffer.concat(parts) }),
      });
    },
    pick: async () => toPick && keptInCache(sourceOf(toPick)),
    clear: () => cached.clear(),
  };

  return {
    ...exchange,
    shared,
    willPick: (bytes: Uint8Array | undefined) => void (toPick = bytes),
    cachedCount: () => cached.size,
  };
}
