import { readFile } from 'node:fs/promises';
import type { Scene, Stage } from '../Scene';

async function download({ page, tap }: Stage, button: string): Promise<Buffer> {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(button)]);
  return readFile(await file.path());
}

async function choose({ page, tap, t }: Stage, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(t('backup.restore.choose')),
  ]);
  await chooser.setFiles({ name: 'backup', mimeType: 'application/octet-stream', buffer });
  await page.getByLabel(t('backup.restore.opening')).waitFor({ state: 'detached' });
}

async function typeTheWord({ page, t }: Stage): Promise<void> {
  await page.getByLabel(t('backup.erase.prompt')).fill(t('backup.erase.word'));
}

/** From Settings: makes a file, deletes everything, and chooses that file to restore. */
async function carryOver(stage: Stage, row: string, button: string): Promise<void> {
  const { tap, t } = stage;
  await tap(new RegExp(row));
  const file = await download(stage, button);
  await tap(t('common.back'));
  await tap(t('backup.erase.title'));
  await typeTheWord(stage);
  await tap(t('backup.erase.title'));
  await tap(t('shell.tabs.settings'));
  await tap(new RegExp(t('backup.zip.title')));
  await tap(new RegExp(t('backup.restore.title')));
  await choose(stage, file);
}

export const backupScenes: Scene[] = [
  {
    name: 'backup-made',
    diary: 'sample',
    path: '/backup',
    steps: async (stage) => void (await download(stage, stage.t('backup.zip.action'))),
  },
  { name: 'backup-json', diary: 'sample', path: '/export' },
  {
    name: 'backup-restore-refused',
    diary: 'empty',
    path: '/restore',
    steps: (stage) => choose(stage, Buffer.from('{ "format": "afterfork", "vers')),
  },
  {
    name: 'backup-restore-preview',
    diary: 'sample',
    path: '/settings',
    steps: (stage) => carryOver(stage, stage.t('backup.json.title'), stage.t('backup.json.title')),
  },
  {
    name: 'backup-restore-done',
    diary: 'sample',
    path: '/settings',
    async steps(stage) {
      const { page, tap, t } = stage;
      await carryOver(stage, t('backup.zip.title'), t('backup.zip.action'));
      await tap(t('backup.restore.action'));
      await page.getByText(t('backup.restore.done')).waitFor();
    },
  },
  { name: 'backup-erase', diary: 'sample', path: '/erase' },
];
