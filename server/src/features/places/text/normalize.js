const COMMA_BELOW_LETTERS = { ş: 'ș', Ş: 'Ș', ţ: 'ț', Ţ: 'Ț' };

/** Keys are cut to 40 characters, since PostgreSQL refuses very long search terms. */
const EXCESS_CHARACTERS = /(?<=^.{40}).+/u;

/** Abbreviations and inflections that share one search key. */
const EXPANSIONS = new Map(
  Object.entries({
    ctin: 'constantin',
    dec: 'decembrie',
    gh: 'gheorghe',
    ghe: 'gheorghe',
    rm: 'ramnicu',
    sept: 'septembrie',
    sf: 'sfantu',
    sfanta: 'sfantu',
    sfintii: 'sfantu',
    tg: 'targu',
  }),
);

/** Splits a whitespace-separated word list. */
export function splitWords(text) {
  return text.trim().split(/\s+/);
}

/** Composes characters, removes invisible ones and replaces the cedilla in ş and ţ. */
export function cleanText(text) {
  return text
    .replace(/\p{Cf}/gu, '')
    .normalize('NFKC')
    .replace(/\p{M}/gu, '')
    .replace(/[şŞţŢ]/g, (letter) => COMMA_BELOW_LETTERS[letter]);
}

/** Lowercases `word` and keeps only its letters and digits, without diacritics. */
export function foldWord(word) {
  return word
    .toLowerCase()
    .normalize('NFD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(EXCESS_CHARACTERS, '');
}

/** Merges spellings: "sh" and "tz" for ș and ț, doubled letters, and the article in "Viteazul". */
export function simplifySpelling(foldedWord) {
  return foldedWord
    .replace(/sh/g, 's')
    .replace(/tz/g, 't')
    .replace(/([a-z])\1+/g, '$1')
    .replace(/(?<=...)ul$/, 'u');
}

/** Returns the key under which `word` matches the start of a longer word. */
export function toPrefixKey(word) {
  return simplifySpelling(foldWord(word.replace(/(?<=.)î/gi, 'â')));
}

/** Returns the key that all spellings of a whole word share. */
export function toSearchKey(word) {
  return EXPANSIONS.get(foldWord(word)) ?? toPrefixKey(word);
}

/** Returns the key of the spelling before 1993 typed without diacritics: "Tirgu" for "Târgu". */
export function toOldSpellingKey(word) {
  return simplifySpelling(foldWord(word.replace(/â/gi, 'i')));
}
