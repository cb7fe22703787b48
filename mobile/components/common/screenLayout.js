import { createContext, useContext } from 'react';
import { spacing } from '../../styles';

export const ScreenInsetsContext = createContext({ top: 0, bottom: 0 });

/** Returns `{ top, bottom }`: how much of a Screen's body the header and the tab bar cover. */
export function useScreenInsets() {
  return useContext(ScreenInsetsContext);
}

/** Returns the padding of scrolling content that fills a Screen's body. */
export function useContentPadding() {
  const { top, bottom } = useScreenInsets();
  return {
    paddingTop: top + spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: bottom + spacing.lg,
  };
}
