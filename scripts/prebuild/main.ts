import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { checkAndroid } from './checkAndroid';
import { checkIos, TEAM_ID } from './checkIos';
import { checkLinking } from './checkLinking';

const INPUTS = [
  'app.config.ts',
  'package.json',
  'app-intents',
  'assets',
  'modules',
  'plugins',
  'targets',
];

/** Generates both native projects in a scratch folder and reads them. It needs no platform SDK. */
async function checkPrebuild(): Promise<void> {
  const scratch = mkdtempSync(join(tmpdir(), 'afterfork-prebuild-'));
  try {
    for (const input of INPUTS) cpSync(input, join(scratch, input), { recursive: true });
    symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'));
    execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
      cwd: scratch,
      stdio: 'inherit',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', APPLE_TEAM_ID: TEAM_ID },
    });

    checkIos(scratch);
    await checkAndroid(scratch);
    checkLinking();
    console.log('Both native projects hold what they should.');
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

void checkPrebuild();
