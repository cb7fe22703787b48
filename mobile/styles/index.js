export { createStyleHook, useAppTheme } from './ThemeContext';
export { MIN_TOUCH_SIZE, radii, spacing, typography } from './theme';
