import { splitWords, toSearchKey } from './normalize.js';

const ROMANIAN_NAMES = `
  adam adrian agatha alecu alexandra alexandru alexe alin ana anastasie andreea andrei anghel anton
  aristide aron arthur atanasie augustin aurel aurelia aurelian avram axente barbu bogdan bucur
  calin calistrat camil carmen carol catalin cezar ciprian claudiu constantin coriolan cornel
  corneliu cosmin costache costin cristian cristina damaschin dan daniel daniela david decebal
  dimitrie dinicu dinu doina dorin doru dragos duiliu dumitru ecaterina eftimie elena elisabeta
  emanoil emanuel emil emilian eremia eugen eugeniu filimon filip florea florian florin francisc
  gabriel gabriela gavril gelu geo george gheorghe grigore haralambie hortensia horea horia iacob
  iancu ienachita ileana ilarie ilie ioan ioana ion ionel ionita ionut iordache iosif irina iulia
  iulian iuliu lascar laurentiu lazar leon leonida liviu luca lucia lucian lucretiu marcel maria
  marian mariana marin marius matei mihaela mihai mihail mircea miron mitica moise neagoe nichita
  nicolae nicu niculae octav octavian ovidiu panait pantelimon paul pavel petrache petre petru
  pompiliu radu razvan remus romul romulus sabin samuil sandu sava scarlat sebastian serban sergiu
  sever sextil silviu simion sofia sorin spiru stan stefan stelian take teodor theodor tiberiu
  timotei titu titus toma traian tudor valentin valer valeriu vasile veronica victor vintila viorel
  virgil vlad vladimir zaharia`;

const HUNGARIAN_NAMES = `
  andras aron arpad attila balazs bela dezso elek endre erno farkas ferenc gabor geza gyorgy gyula
  imre istvan janos jeno jozsef kalman karoly lajos laszlo marton matyas mihaly miklos mor pal peter
  samuel sandor tamas zoltan zsigmond`;

const OTHER_NAMES = `
  albert alexander alfred august charles ernest franz frederic friedrich georg giuseppe gustav hans
  heinrich henri hermann isaac jean johann johannes john josef joseph jules karl leonardo louis
  ludwig martin mathias michael otto pierre richard robert rudolf stephan thomas wilhelm william
  wolfgang`;

function createKeySet(...wordLists) {
  return new Set(wordLists.flatMap(splitWords).map(toSearchKey));
}

const GIVEN_NAME_KEYS = createKeySet(ROMANIAN_NAMES, HUNGARIAN_NAMES, OTHER_NAMES);
const HUNGARIAN_NAME_KEYS = createKeySet(HUNGARIAN_NAMES);

export function isGivenName(token) {
  return GIVEN_NAME_KEYS.has(token.key);
}

/** Tells whether a long given name is glued to the end of another word: "saturnioana". */
export function endsWithGivenName({ key }) {
  return [...GIVEN_NAME_KEYS].some((name) => name.length >= 5 && key.slice(4).endsWith(name));
}

/** Hungarian given names follow the surname: "Bartók Béla". */
export function isHungarianGivenName(token) {
  return HUNGARIAN_NAME_KEYS.has(token.key);
}
