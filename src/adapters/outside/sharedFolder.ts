import { Paths, type Directory } from 'expo-file-system';
import { privateFolder } from '../privateFolder';

const APP_GROUP = 'group.app.afterfork.diary';

/** A folder that the widgets can reach: in the App Group on iOS, among the documents on Android. */
export function sharedFolder(name: 'inbox' | 'widgets'): Directory {
  return privateFolder(name, Paths.appleSharedContainers[APP_GROUP]);
}
