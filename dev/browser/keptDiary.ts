import { get, set } from 'idb-keyval';

const KEY = 'diary';

export function keptDiary(): Promise<Uint8Array | undefined> {
  return get<Uint8Array>(KEY);
}

export function keepDiary(fileBytes: Uint8Array): Promise<void> {
  return set(KEY, fileBytes);
}
