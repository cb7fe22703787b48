/** The wallets' brand rules allow only a black button on a light page, and a white one on a dark page. */
export function getPayButtonColors(isDark) {
  return isDark
    ? { background: '#FFFFFF', foreground: '#000000' }
    : { background: '#000000', foreground: '#FFFFFF' };
}
