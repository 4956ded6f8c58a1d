import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONTS } from './typography';

type AppTheme = MD3Theme & { palette: Colors };

function buildPaperTheme(baseTheme: MD3Theme, palette: Colors): AppTheme {
  return {
    ...baseTheme,
    palette,
    fonts: configureFonts({
      config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onAccent,
      primaryContainer: palette.primaryContainer,
      background: palette.background,
      surface: palette.surface,
      onSurface: palette.text,
      onSurfaceVariant: palette.neutral,
      outlineVariant: palette.outline,
      error: palette.red,
      backdrop: palette.scrim,
      elevation: { ...baseTheme.colors.elevation, level3: palette.surface },
    },
  };
}

export const LIGHT_THEME = buildPaperTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = buildPaperTheme(MD3DarkTheme, DARK_COLORS);

export function useColors(): Colors {
  return useTheme<AppTheme>().palette;
}

export function useNavigationTheme(): NavigationTheme {
  const { dark, palette } = useTheme<AppTheme>();
  const colors = { ...DefaultTheme.colors, background: palette.background, card: palette.surface };
  return { ...DefaultTheme, dark, colors };
}
