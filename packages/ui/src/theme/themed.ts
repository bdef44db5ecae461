import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { type Palette, palettes } from './tokens';

export function useScheme(): 'light' | 'dark' {
  return useTheme().dark ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/**
 * Styles that follow light and dark: `const useStyles = themed((palette) => ({ … }))`.
 * Each sheet is built on first use, so that unopened screens cost nothing at launch.
 */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets: { light?: Styles; dark?: Styles } = {};
  return function useStyles(): Styles {
    const scheme = useScheme();
    const sheet = sheets[scheme] ?? (StyleSheet.create(build(palettes[scheme])) as Styles);
    sheets[scheme] = sheet;
    return sheet;
  };
}
