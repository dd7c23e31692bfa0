import { File } from 'expo-file-system';
import type { Inbox } from '@/services/Inbox';
import { sharedFolder } from './sharedFolder';

export function phoneInbox(): Inbox {
  const file = (name: string): File => new File(sharedFolder('inbox'), name);

  return {
    list: () =>
      sharedFolder('inbox')
        .list()
        .map(({ name }) => name)
        .filter((name) => name.endsWith('.json')),
    // On iOS `textSync` throws on damaged bytes, and such a file would then wait for ever.
    read: (name) => new TextDecoder().decode(file(name).bytesSync()),
    add: (id, content) => {
      const unfinished = file(`${id}.part`);
      unfinished.write(content);
      unfinished.rename(`${id}.json`);
    },
    remove: (name) => file(name).delete(),
    setAside: (name) => file(name).moveSync(file(`${name}.bad`), { overwrite: true }),
    watch: (listener) => {
      const subscription = sharedFolder('inbox').watch(listener);
      return () => subscription.remove();
    },
    // The folder stays, since a watch ends with it.
    clear: () => {
      for (const item of sharedFolder('inbox').list()) item.delete();
    },
  };
}
