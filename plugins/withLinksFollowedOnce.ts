import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Android restarts a closed app with the link that first started it, so one use of the camera
 * shortcut would open the camera again on a later return.
 */
const FORGET_OLD_LINK = {
  tag: 'forget-old-link',
  anchor: /override fun onCreate\(/,
  newSrc: `    val fromRecents = intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || fromRecents != 0) intent.data = null`,
};

/**
 * The link that causes such a restart comes before JavaScript listens, and React Native drops it.
 * As the activity's own intent, it is what the router finds when it starts.
 */
const KEEP_NEW_LINK = {
  tag: 'keep-new-link',
  anchor: /class MainActivity/,
  newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(intent)
    setIntent(intent)
  }`,
};

const withLinksFollowedOnce: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    for (const addition of [FORGET_OLD_LINK, KEEP_NEW_LINK]) {
      mod.modResults.contents = CodeGenerator.mergeContents({
        ...addition,
        src: mod.modResults.contents,
        offset: 1,
        comment: '//',
      }).contents;
    }
    return mod;
  });

export default withLinksFollowedOnce;
