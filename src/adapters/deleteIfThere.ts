import type { Directory, File } from 'expo-file-system';

/** expo-file-system throws when asked to delete what is not there. */
export function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
