import assert from 'node:assert/strict';
import { assertHolds, readFlat } from './assertHolds';

export const TEAM_ID = 'ABCDE12345';

const APP_GROUP = 'application-groups</key><array><string>group.app.afterfork.diary</string>';

const PERMISSION_TEXTS = [
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** The development client's. A build phase of its own takes it out of a release. */
const DEBUG_PERMISSION_TEXT = 'NSLocalNetworkUsageDescription';

export function checkIos(root: string): void {
  const app = `${root}/ios/Afterfork`;

  assertHolds(`${app}.xcodeproj/project.pbxproj`, [
    `DEVELOPMENT_TEAM = ${TEAM_ID};`,
    'PRODUCT_BUNDLE_IDENTIFIER = app.afterfork.diary.widgets;',
    'IPHONEOS_DEPLOYMENT_TARGET = 17.0;',
    'AfterforkWidgets.appex in Embed Foundation Extensions',
    /type\.application"; fileSystemSynchronizedGroups = \( \w+ \/\* app-intents /,
    /type\.app-extension"; fileSystemSynchronizedGroups = \( \w+ \/\* widgets \*\/, \)/,
    '/* Afterfork */; membershipExceptions = ( _shared/InboxEntry.swift, _shared/SharedFolder.swift,',
    'Strip Local Network Keys for Release',
  ]);

  assertHolds(`${root}/ios/.targets/AfterforkWidgets/generated.entitlements`, [APP_GROUP]);
  assertHolds(`${app}/Afterfork.entitlements`, [APP_GROUP]);
  assert.deepEqual(readFlat(`${app}/Afterfork.entitlements`).match(/(?<=<key>)[^<]+/g), [
    'com.apple.developer.healthkit',
    'com.apple.security.application-groups',
  ]);

  assertHolds(`${app}/Info.plist`, [
    'CFBundleURLSchemes</key><array><string>afterfork</string>',
    'UIBackgroundModes</key><array><string>processing</string></array>',
    'UIApplicationSceneManifest',
  ]);
  assert.deepEqual(
    readFlat(`${app}/Info.plist`).match(/NS\w+UsageDescription/g),
    [...PERMISSION_TEXTS, DEBUG_PERMISSION_TEXT].sort(),
  );
  assertHolds(`${app}/Supporting/ko.lproj/InfoPlist.strings`, PERMISSION_TEXTS);
  assertHolds(`${app}/PrivacyInfo.xcprivacy`, ['NSPrivacyTracking</key><false/>']);
}
