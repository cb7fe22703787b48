/** Classifies the words of a typed street name. Each function takes a token. */
import { endsWithGivenName, isGivenName } from '../text/givenNames.js';
import { splitWords } from '../text/normalize.js';
import { CONNECTORS, MARKERS } from '../text/vocabulary.js';

const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 18;

const ROMAN_NUMERAL = /^m{0,3}(c[md]|d?c{0,3})(x[cl]|l?x{0,3})(i[xv]|v?i{0,4})$/;

const NUMBER_WORDS = new Set(
  splitWords(`zero unu una unul doi doua trei patru cinci sase sapte opt noua zece suta sute mie mii
    intai intaiul prima primul doilea treia treilea patra patrulea cincea cincilea sasea saselea
    saptea saptelea opta optulea noualea zecea zecelea one two three four five six seven eight nine
    ten eleven twelve twenty thirty forty fifty egy ketto harom negy hat het nyolc kilenc tiz`),
);

/** Number words written together, or glued to a name: "douazecisitrei", "cinspe", "teilordoi". */
const GLUED_NUMBER_WORD =
  /^(tizen|husz|harminc|negyven|otven|szaz)|zece|zeci(?!lor|mal)|suta$|sute|[sz]pe$|teen$|(unu|doi|doua|trei|patru|cinci|sase|sapte|opt|noua)$/;

/** Only numerals that end no Romanian word: "saturnxiv", but not "felix". */
const GLUED_ROMAN_NUMERAL = /(x[ivx]{1,4}|iii)$/;

/** Letters after an ending that closes a word: "florilorpopescu", "florilorxii", "uniriibl". */
const GLUED_AFTER_ENDING = /...([ei]lor|ului|escu).|...(ii|iei)(?!l|t)../;

/** A door detail glued to its letter or Roman numeral: "scb", "blocc", "etiii". */
const GLUED_DETAIL = /^(bl|sc|ap|et|etaj|corp|nr)([a-z]|[ivx]+)$|(sc[b-d]|scara[a-z]|bloc[a-z]?)$/;

/** The commonest surnames, which in typed text belong to a resident more often than to a street. */
const COMMON_SURNAME = new RegExp(
  `^(pop|popa|rusu|dinu|ene|nagy|kiss)$|(${splitWords(`popescu ionescu georgescu dumitrescu
    constantinescu marinescu stanescu vasilescu stoica stanciu munteanu ciobanu moldovan ungureanu
    dobre neagu voicu cojocaru rotaru szabo kovacs`).join('|')})$`,
);

/** Words that never name a street, but describe a home or its residents. */
const PERSONAL_WORDS = new Set(
  splitWords('mea meu noastra acasa mine noi mama tata bunica bunicul bunicii mamei vecinului'),
);

/** Nouns that need a complement: "Valea Roșie", "Fabrica de Chibrituri", "Popa Șapcă". */
const LEADING_NOUNS = new Set(
  splitWords(`alba baba baia balta banu banul barajul bariera biserica campia campul canalul cetatea
    cheile coasta costea crisul curtea dealul delea dumbrava fabrica fantana gara gradina gura
    izvorul lacul lunca malul manastirea moara mos movila muntele muntii padurea paraul parcul
    piatra piscul plaiul podul poiana popa ramnicu raul rm satu sf sfanta sfantul
    sfintii targul tg turnul vadul valea varful vatra`),
);

const ADJECTIVES = new Set(
  splitWords(`alb alba batran bun domneasca frumoasa ingusta inalt larga lung lunga mare mari mic
    mica mici neagra negru nou noua noi principala rece rosie rosu sarat scurta seaca secundara
    veche vechi verde voda voievod centrala nationala industriala`),
);

/** Given names that are whole street names, so that a surname after one may be a resident's. */
const MONONYMS = new Set(
  splitWords('traian decebal horea horia ovidiu aurelian doina carol elisabeta maria pantelimon'),
);

function isNumberWord({ folded }) {
  return (
    NUMBER_WORDS.has(folded) ||
    [GLUED_NUMBER_WORD, ROMAN_NUMERAL, GLUED_ROMAN_NUMERAL].some((pattern) => pattern.test(folded))
  );
}

/** Tells whether `token` is one plain word that neither is nor hides a number or a remark. */
export function isNameWord(token) {
  if (token?.kind !== 'word') return false;
  const { folded } = token;
  return (
    /^[a-z]+$/.test(folded) &&
    folded.length >= MIN_WORD_LENGTH &&
    folded.length <= MAX_WORD_LENGTH &&
    !isNumberWord(token) &&
    !GLUED_AFTER_ENDING.test(folded) &&
    !GLUED_DETAIL.test(folded) &&
    !COMMON_SURNAME.test(folded) &&
    !endsWithGivenName(token) &&
    !MARKERS.has(folded) &&
    !CONNECTORS.has(folded) &&
    !PERSONAL_WORDS.has(folded)
  );
}

/** A genitive ends a street's name: "Florilor", "Lotrului", "Unirii", "Victoriei". */
export function isGenitive(token) {
  return /..(lor|ului|ii|ei)$/.test(token.folded) && !isGivenName(token);
}

/** Excludes the genitives that are also surnames: "Amariei", "Bordei". */
export function isImpersonalGenitive(token) {
  return isGenitive(token) && /(lor|ului|ii|^[^a].*[it]ei)$/.test(token.folded);
}

export function hasSurnameEnding({ folded }) {
  return /(escu|anu|iu|ovici)$/.test(folded);
}

export function hasHungarianSpelling({ text }) {
  return /[áéíóöőúüűky]|sz|cs|zs|th|fi$/i.test(text);
}

/** The article's final letter is often dropped: "Malu" for "Malul". */
export function isLeadingNoun({ folded }) {
  return LEADING_NOUNS.has(folded) || LEADING_NOUNS.has(`${folded}l`);
}

export function isAdjective({ folded }) {
  return ADJECTIVES.has(folded);
}

export function isMononym({ folded }) {
  return MONONYMS.has(folded);
}
