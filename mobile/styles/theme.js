import { darkPalette, lightPalette } from './palettes';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 6, md: 12, lg: 18, xl: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  smallStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
};

export const lightTheme = { isDark: false, ...lightPalette, spacing, radii, typography };

export const darkTheme = { isDark: true, ...darkPalette, spacing, radii, typography };
