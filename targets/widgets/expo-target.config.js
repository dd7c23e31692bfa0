const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ name, ios }) => ({
  type: 'widget',
  name: 'AfterforkWidgets',
  displayName: name,
  bundleIdentifier: '.widgets',
  // The first version whose widgets have buttons.
  deploymentTarget: '17.0',
  entitlements: { [APP_GROUPS]: ios.entitlements[APP_GROUPS] },
});
