import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const FORGET_OLD_LINK = `    val fromRecents = intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || fromRecents != 0) intent.data = null`;

/**
 * Android restarts a closed app with the link that first started it, so one use of the camera
 * shortcut would open the camera again on a later return.
 */
const withLinksFollowedOnce: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: FORGET_OLD_LINK,
      tag: 'links-followed-once',
      anchor: /override fun onCreate\(/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });

export default withLinksFollowedOnce;
