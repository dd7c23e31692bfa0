import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const ANDROID_BYTE_LIMIT = 5_600_000;
const NOT_FOR_RELEASE = /^\/?(dev|test|bench)\/|\.test\.tsx?$|node_modules\/sql\.js\//;
/** Pretendard is built into the native app, so Ionicons is the one font that a bundle needs. */
const UNUSED_FONT = /(?<!Ionicons)\.[ot]tf$/;

/** Checks the output of `expo export --source-maps`, whose folder is the one argument. */
for (const platform of ['ios', 'android']) {
  const folder = join(process.argv[2], '_expo/static/js', platform);
  const [bundle] = readdirSync(folder)
    .filter((name) => name.endsWith('.hbc'))
    .map((name) => join(folder, name));
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const { size } = statSync(bundle);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} files`,
  );

  const strays = sources.filter(
    (source) => NOT_FOR_RELEASE.test(source) || UNUSED_FONT.test(source),
  );
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  if (!sources.some((source) => /^\/?src\//.test(source)))
    throw new Error('The source map names files in a way that this check does not know');
  if (platform === 'android' && size > ANDROID_BYTE_LIMIT)
    throw new Error('The Android bytecode is over 5.6 MB');
}
