// react-native-web always reports a fontScale of 1. Browser tests that enlarge text set the global.

import { Dimensions } from 'react-native';

Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = globalThis.navetaFontScale ?? 1;
});
