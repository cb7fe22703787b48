import { useWindowDimensions } from 'react-native';

/** Below this width at 100% text, a long Romanian word no longer fits beside an icon. */
const MIN_SCALED_WIDTH = 220;

/** Whether the text is so large for the screen that decorative icons must yield their width. */
export function useIsNarrowLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
