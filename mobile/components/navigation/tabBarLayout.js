import { spacing } from '../../styles';

export const TAB_BAR_HEIGHT = 68;
export const CENTER_BUTTON_SIZE = 66;
export const CENTER_BUTTON_OVERHANG = 20;

export function getTabBarOffset(safeArea) {
  return Math.max(safeArea.bottom + spacing.xs, spacing.md);
}

/** Returns the distance from the bottom of the window to the top of the centre button. */
export function getTabBarClearance(safeArea) {
  return getTabBarOffset(safeArea) + TAB_BAR_HEIGHT + CENTER_BUTTON_OVERHANG;
}
