import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { palettes, typeface } from './tokens';

const fonts = configureFonts({
  config: { fontFamily: typeface.regular, fontWeight: '400', letterSpacing: 0 },
});

// Both start from DefaultTheme: importing MD3DarkTheme would put the whole of Paper in the bundle.
function paperTheme(scheme: keyof typeof palettes): MD3Theme {
  const palette = palettes[scheme];
  const { card } = palette;
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    fonts,
    colors: {
      ...DefaultTheme.colors,
      primary: palette.accent.text,
      onPrimary: palette.page,
      primaryContainer: palette.accent.tint,
      onPrimaryContainer: palette.accent.text,
      secondaryContainer: palette.accent.tint,
      onSecondaryContainer: palette.accent.text,
      background: palette.page,
      onBackground: palette.text,
      surface: card,
      onSurface: palette.text,
      surfaceVariant: palette.well,
      onSurfaceVariant: palette.secondary,
      surfaceDisabled: palette.border,
      onSurfaceDisabled: palette.secondary,
      outline: palette.outline,
      outlineVariant: palette.border,
      error: palette.bad.text,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export const paperThemes = {
  light: paperTheme('light'),
  dark: paperTheme('dark'),
};
