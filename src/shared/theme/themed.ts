import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './tokens';

function useThemeName(): keyof typeof PALETTES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}

/** Builds a file's styles for both themes, and gives the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): () => T {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles(): T {
    return sheets[useThemeName()];
  };
}
