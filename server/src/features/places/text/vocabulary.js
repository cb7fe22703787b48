/** The words that give an address its structure. All are folded: lowercase, without diacritics. */
import { splitWords } from './normalize.js';

function indexByWord(wordsByValue) {
  return new Map(
    Object.entries(wordsByValue).flatMap(([value, words]) =>
      splitWords(words).map((word) => [word, value]),
    ),
  );
}

/** Maps each spelling of a street type to its display form. */
export const STREET_TYPES = indexByWord({
  Strada: 'strada str strad stada srada strda starda street utca',
  Bulevardul:
    'bulevardul bulevard bulevardu bulevadul bulvardul bulev bul bd bdu bdul bddul bld bldul blv blvd bv bvd boulevard',
  Calea: 'calea cal',
  Șoseaua: 'soseaua sosea sos shoseaua shos',
  Aleea: 'aleea alee alea',
  // "Al." stands for Aleea or for Alexandru, so it is shown as typed.
  'Al.': 'al',
  Piața: 'piata piatza pta',
  Piațeta: 'piateta',
  Splaiul: 'splaiul splai spl',
  Intrarea: 'intrarea intrare intr int',
  Drumul: 'drumul drum',
  Prelungirea: 'prelungirea prelungire prel',
  Fundătura: 'fundatura fdt fund fnd',
  Fundacul: 'fundacul fundac',
  Stradela: 'stradela sdla',
  Ulița: 'ulita',
  Pasajul: 'pasajul pasaj',
  Scuarul: 'scuarul',
});

/** Street types that may follow the name: "Kossuth utca", "Florilor street". */
export const TRAILING_STREET_TYPES = new Set(splitWords('utca street boulevard str'));

/** Maps a word to the kind of address part that it introduces. */
export const MARKERS = indexByWord({
  houseNumber: 'nr no numar numarul numaru number',
  block: 'bl blc bloc blocul block',
  // Followed by one value.
  detail:
    'sc scara et etj etaj etajul ap apt apart apartament apartamentul corp corpul cam camera usa tronson lot km floor flat apartment',
  // Followed by no value.
  filler: 'parter demisol subsol mansarda cod codul postal cp fn romania',
  sector: 'sector sectorul sect sec',
  county: 'jud judet judetul',
  village: 'sat satul loc localitate localitatea',
  municipality: 'com comuna oras orasul mun municipiu municipiul',
  // Followed by free text, such as a landmark or a person's name.
  remark: `la langa vizavi vis peste colt coltul spate spatele zona cartier cartierul cart casa vila
    poarta interfon intercom sonerie tel telefon mobil phone mail email contact fam familia domnul
    doamna dl dna nume numele sunati suna pentru pt`,
});

/** Ranks and professions, which people add to or omit from a street's name. */
export const TITLES = new Set(
  splitWords(`academician acad actor amiral arhitect arh aviator av avocat caporal cap capitan cpt
    cardinal colonel col comandor cdor compozitor doctor dr domnitor episcop episcopul erou eroul
    fruntas general generalul gen gral inginer ing invatator locotenent lt maior mr maresal martir
    mitropolit mitropolitul parintele patriarh patriarhul pictor pict plutonier plt poet preot pr
    profesor prof protopop rabin regele regina scriitor sculptor sergent serg sg sgt soldat sold
    sublocotenent slt`),
);

export const CONNECTORS = new Set(splitWords('de din la lui cel cea si cu sub pe von van'));

/** Maps each month to the years that street names commemorate with it. */
export const COMMEMORATED_YEARS = new Map(
  Object.entries({
    ianuarie: ['1859'],
    februarie: ['1933'],
    martie: ['1907'],
    aprilie: [],
    mai: ['1877'],
    iunie: ['1848'],
    iulie: [],
    august: ['1919', '1944'],
    septembrie: [],
    octombrie: ['1944'],
    noiembrie: ['1918', '1987'],
    decembrie: ['1918', '1989'],
  }),
);

export function isInitial(token) {
  return token.kind === 'word' && token.folded.length === 1;
}

/** Tells whether a street's name is recognisable without `token`. */
export function isMinorWord(token) {
  return isInitial(token) || TITLES.has(token.folded) || CONNECTORS.has(token.folded);
}
