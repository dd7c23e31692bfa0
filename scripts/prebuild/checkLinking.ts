import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';

/** A build succeeds without these, and the app would then go without what they do. */
const MODULES = {
  apple: ['@bacons/apple-targets', 'backup-exclusion', 'expo-dev-launcher', 'photo-labels'],
  android: ['expo-dev-launcher', 'photo-exif'],
};

/** Asks which modules to link, as CocoaPods and Gradle do. */
export function checkLinking(): void {
  for (const [platform, names] of Object.entries(MODULES)) {
    const command = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
    const { modules }: { modules: { packageName: string }[] } = JSON.parse(
      execFileSync('npx', command, { encoding: 'utf8' }),
    );
    const linked = modules.map(({ packageName }) => packageName);
    for (const name of names) assert(linked.includes(name), `${name} is not linked on ${platform}`);
  }
}
