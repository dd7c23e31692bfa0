import assert from 'node:assert/strict';
import { AndroidConfig } from 'expo/config-plugins';
import { assertHolds } from './assertHolds';

/** Gradle adds the libraries' own to these, such as CAMERA. */
const PERMISSIONS = [
  'ACCESS_MEDIA_LOCATION',
  'INTERNET',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
  'health.READ_EXERCISE',
  'health.READ_HEALTH_DATA_HISTORY',
  'health.READ_SLEEP',
  'health.READ_STEPS',
  'health.READ_WEIGHT',
].map((name) => `android.permission.${name}`);

export async function checkAndroid(root: string): Promise<void> {
  const main = `${root}/android/app/src/main`;
  const manifest = `${main}/AndroidManifest.xml`;

  assert.deepEqual(await permissionsIn(manifest), PERMISSIONS);
  assertHolds(manifest, [
    'WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"',
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/no_extraction"',
    'android:scheme="afterfork"',
    'android:resource="@xml/shortcuts"',
    '<receiver android:name=".widget.StoolWidget"',
    '<receiver android:name=".widget.DrinkWidget"',
    /"\.LinkActivity"[^>]*><intent-filter><action [^>]*ACTION_SHOW_PERMISSIONS_RATIONALE/,
    /targetActivity="\.LinkActivity"[^>]*><intent-filter><action [^>]*VIEW_PERMISSION_USAGE/,
  ]);
  assertHolds(`${main}/java/app/afterfork/diary/LinkActivity.kt`, ['class LinkActivity']);
  assertHolds(`${main}/java/app/afterfork/diary/MainActivity.kt`, [
    /data = null.*super\.onCreate/,
    /class MainActivity.*super\.onNewIntent\(intent\) setIntent\(intent\) }/,
  ]);
  assertHolds(`${main}/res/xml/no_extraction.xml`, ['<cloud-backup>', '<device-transfer>']);
  assertHolds(`${main}/res/xml/shortcuts.xml`, ['afterfork://camera', 'RECORD_FOOD_OBSERVATION']);
  assertHolds(`${main}/res/mipmap-anydpi-v26/ic_launcher.xml`, ['<foreground', '<monochrome']);
  assertHolds(`${root}/android/app/build.gradle`, ["applicationId 'app.afterfork.diary'"]);
  assertHolds(`${root}/android/gradle.properties`, ['android.minSdkVersion=26']);

  const patched = `${root}/node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget`;
  assertHolds(`${patched}/RNWidget.java`, ['intent.setData(Uri.fromParts("button"']);
  assertHolds(`${patched}/RNWidgetProvider.java`, ['putDouble("tappedAt"']);
}

async function permissionsIn(path: string): Promise<string[]> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path);
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
}
