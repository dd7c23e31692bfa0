import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
const LINK_ACTIVITY = '.LinkActivity';

/** Copies plugins/android into the Android project, and names its parts in the manifest. */
const withAndroidSources: ConfigPlugin = (config) =>
  withPlugins(config, [withCopiedFiles, withManifestEntries]);

export default withAndroidSources;

const withCopiedFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(join(projectRoot, 'plugins/android'), join(platformProjectRoot, 'app/src/main'), {
        recursive: true,
      });
      return mod;
    },
  ]);

const withManifestEntries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    addShortcuts(mod.modResults);
    addLinkActivity(mod.modResults);
    forbidTransfer(mod.modResults);
    limitStoragePermission(mod.modResults);
    return mod;
  });

function addShortcuts(manifest: Manifest): void {
  const shortcuts = {
    'android:name': 'android.app.shortcuts',
    'android:resource': '@xml/shortcuts',
  };
  Object.assign(getMainActivityOrThrow(manifest), { 'meta-data': [{ $: shortcuts }] });
}

/**
 * Health Connect grants nothing to an app that cannot show its privacy policy. It asks through the
 * activity up to Android 13, and through the alias from 14. react-native-health-connect's own plugin
 * is left out, since it would aim both at the first screen.
 */
function addLinkActivity(manifest: Manifest): void {
  const application = getMainApplicationOrThrow(manifest);
  const others = (application.activity ?? []).filter(
    ({ $ }) => $['android:name'] !== LINK_ACTIVITY,
  );
  const activity = {
    $: {
      'android:name': LINK_ACTIVITY,
      'android:exported': 'true',
      'android:taskAffinity': '',
      'android:excludeFromRecents': 'true',
      'android:theme': '@android:style/Theme.NoDisplay',
    },
    'intent-filter': [{ action: named('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE') }],
  };
  const alias = {
    $: {
      'android:name': 'ViewPermissionUsageActivity',
      'android:exported': 'true',
      'android:targetActivity': LINK_ACTIVITY,
      'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
    },
    'intent-filter': [
      {
        action: named('android.intent.action.VIEW_PERMISSION_USAGE'),
        category: named('android.intent.category.HEALTH_PERMISSIONS'),
      },
    ],
  };
  Object.assign(application, { activity: [...others, activity], 'activity-alias': [alias] });
}

/** From Android 12, `allowBackup: false` no longer stops a phone-to-phone transfer. */
function forbidTransfer(manifest: Manifest): void {
  getMainApplicationOrThrow(manifest).$['android:dataExtractionRules'] = '@xml/no_extraction';
}

/** Only the camera of Android 9 and older needs it. */
function limitStoragePermission({ manifest }: Manifest): void {
  for (const { $ } of manifest['uses-permission'] ?? []) {
    if ($['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE')
      Object.assign($, { 'android:maxSdkVersion': '28' });
  }
}

function named(name: string): { $: { 'android:name': string } }[] {
  return [{ $: { 'android:name': name } }];
}
