import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { type Palette, palettes, typeface } from './tokens';

const fonts = configureFonts({
  config: { fontFamily: typeface.regular, fontWeight: '400', letterSpacing: 0 },
});

function dress(base: MD3Theme, palette: Palette): MD3Theme {
  const { card } = palette;
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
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
  light: dress(MD3LightTheme, palettes.light),
  dark: dress(MD3DarkTheme, palettes.dark),
};
