/** Finds the localities whose names hold a marker word, such as the "la" in "Câmpulung la Tisa". */
import { tokenizeName } from './tokenize.js';
import { MARKERS } from './vocabulary.js';

const NAMES_WITH_MARKERS = `
  Abrud-Sat, Berești-Sat, Căiuți-Sat, Cărbunești-Sat, Câmpulung la Tisa, Casa Veche,
  Cocorăștii Colț, Lunca la Tisa, Mamaia-Sat, Motru Sec, Nămoloasa-Sat, Oarja Sat, Poarta Albă,
  Sascut-Sat, Sat-Șugatag, Ștefănești-Sat, Tecucelu Sec`
  .split(',')
  .map(tokenizeName);

const LOCALITY_MARKERS = ['village', 'municipality'];
const CAPITALIZED_WORD = /^\p{Lu}\p{Ll}/u;

function getMarker(token) {
  return MARKERS.get(token.folded);
}

function isNameAt(tokens, startIndex, nameTokens) {
  if (nameTokens.some(({ key }, offset) => tokens[startIndex + offset]?.key !== key)) return false;
  const endIndex = startIndex + nameTokens.length;
  const lastToken = tokens[endIndex - 1];

  // After an address, a lowercase "poarta albă" is a remark: the white gate.
  if (getMarker(tokens[startIndex]) === 'remark' && startIndex > 0) {
    const followsLocalityMarker = LOCALITY_MARKERS.includes(getMarker(tokens[startIndex - 1]));
    return followsLocalityMarker || CAPITALIZED_WORD.test(lastToken.text);
  }

  // In "com. Sascut sat Pâncești", "sat" introduces the next name.
  const nextToken = tokens[endIndex];
  const precedesName = nextToken?.kind === 'word' && !getMarker(nextToken);
  return !(getMarker(lastToken) === 'village' && lastToken.gap !== '-' && precedesName);
}

/** Returns the Set of `tokens` that spell such a name, and so must not be read as markers. */
export function findLocalityNameTokens(tokens) {
  return new Set(
    tokens.flatMap((_token, index) => {
      const name = NAMES_WITH_MARKERS.find((nameTokens) => isNameAt(tokens, index, nameTokens));
      return name ? tokens.slice(index, index + name.length) : [];
    }),
  );
}
