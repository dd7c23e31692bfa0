import { Directory, Paths } from 'expo-file-system';

/** A folder among the app's documents, made if need be. */
export function privateFolder(name: string): Directory {
  const folder = new Directory(Paths.document, name);
  folder.create({ idempotent: true });
  return folder;
}
