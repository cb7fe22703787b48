/** The colours that Google and Apple prescribe for their sign-in buttons. */
export const providerButtonColors = {
  google: {
    light: { background: '#FFFFFF', border: '#747775', content: '#1F1F1F' },
    dark: { background: '#131314', border: '#8E918F', content: '#E3E3E3' },
  },
  apple: {
    light: { background: '#000000', border: '#000000', content: '#FFFFFF' },
    dark: { background: '#FFFFFF', border: '#FFFFFF', content: '#000000' },
  },
};

/** The four strokes of Google's "G", in a 48-point box. */
export const googleMarkStrokes = [
  { color: '#EA4335', path: 'M36.7 9.6A19.2 19.2 0 0 0 6.5 16.2' },
  { color: '#FBBC05', path: 'M6.6 16A19.2 19.2 0 0 0 6.6 32' },
  { color: '#34A853', path: 'M6.5 31.8A19.2 19.2 0 0 0 36.2 38.9' },
  { color: '#4285F4', path: 'M36 39C40.2 35.4 42.6 30.2 42.4 24.5H24' },
];
