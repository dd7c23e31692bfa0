import { Directory, Paths } from 'expo-file-system';
import { excludeFromBackups } from '../../modules/backup-exclusion';

/** A folder that the phone's backups leave out, made if need be. */
export function privateFolder(name: string, parent: Directory = Paths.document): Directory {
  const folder = new Directory(parent, name);
  folder.create({ idempotent: true });
  excludeFromBackups(folder.uri);
  return folder;
}
