import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns true just after the caller mounts. A sheet's button can appear where the button that
 * opened it was, and must not receive the second tap of a double tap.
 */
export function useDoubleTapGuard() {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarded;
}
