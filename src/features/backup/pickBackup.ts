import { CancelledError, type Watcher } from '@/diary/slowWork';
import { openBackup, type Backup } from '@/domain/backup/openBackup';
import type { FileExchange } from '@/services/FileExchange';

export interface PickedBackup extends Backup {
  /** Removes the app's copy of the file, after which its photos cannot be read. */
  discard: () => void;
}

export async function pickBackup(files: FileExchange, { signal }: Watcher): Promise<PickedBackup> {
  const file = await files.pick();
  if (!file) throw new CancelledError();

  try {
    const backup = await openBackup(file);
    if (signal.aborted) throw new CancelledError();
    return { ...backup, discard: file.discard };
  } catch (error) {
    file.discard();
    throw error;
  }
}
