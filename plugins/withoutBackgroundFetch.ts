import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-task-manager always asks iOS for this mode, and the place lookup uses only `processing`. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes;
    mod.modResults.UIBackgroundModes = modes?.filter((mode) => mode !== 'fetch');
    return mod;
  });

export default withoutBackgroundFetch;
