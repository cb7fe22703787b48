import { tokenizeName } from '../text/tokenize.js';
import { isInitial } from '../text/vocabulary.js';

/** Historical figures after whom streets are named all over the country. */
const KNOWN_NAMES = `
  Alecu Russo, Alexandru cel Bun, Alexandru Averescu, Alexandru Ioan Cuza, Alexandru Lăpușneanu,
  Alexandru Macedonski, Alexandru Obregia, Alexandru Odobescu, Alexandru Sahia,
  Alexandru Vaida Voevod, Alexandru Vlahuță, Ana Ipătescu, Andrei Mureșanu, Andrei Șaguna,
  Anghel Saligny, Anton Pann, Aurel Vlaicu, Avram Iancu, Axente Sever, Banu Manta,
  Barbu Ștefănescu Delavrancea, Barbu Văcărescu, Bogdan Petriceicu Hasdeu, Calistrat Hogaș,
  Camil Petrescu, Camil Ressu, Carol Davila, Carol I, Ciprian Porumbescu, Constantin Brâncoveanu,
  Constantin Brâncuși, Constantin Dobrogeanu Gherea, Corneliu Coposu, Costache Negri,
  Costache Negruzzi, Cuza Vodă, Dimitrie Bolintineanu, Dimitrie Cantemir, Dinicu Golescu,
  Doamna Ghica, Doamna Stanca, Ecaterina Teodoroiu, Ecaterina Varga, Eftimie Murgu, Emil Racoviță,
  Eremia Grigorescu, Ferdinand I, George Bacovia, George Barițiu, George Călinescu, George Coșbuc,
  George Emil Palade, George Enescu, George Topârceanu, Gheorghe Asachi, Gheorghe Barițiu,
  Gheorghe Doja, Gheorghe Lazăr, Gheorghe Magheru, Gheorghe Șincai, Grigore Alexandrescu,
  Grigore Ghica, Grigore Ureche, Henri Coandă, Horea Cloșca și Crișan, Horia Cloșca și Crișan,
  Iancu de Hunedoara, Iancu Jianu, Inocențiu Micu Klein, Ioan Slavici, Ion Budai Deleanu,
  Ion Constantin Brătianu, Ion Creangă, Ion Heliade Rădulescu, Ion Ionescu de la Brad,
  Ion Luca Caragiale, Ion Mihalache, Ion Minulescu, Ion Neculce, Iosif Vulcan, Iuliu Maniu,
  Lascăr Catargiu, Liviu Rebreanu, Lucian Blaga, Maria Rosetti, Maria Tănase,
  Marin Preda, Matei Basarab, Matei Corvin,
  Mihai Bravu, Mihai Eminescu, Mihai I, Mihai Viteazul, Mihail Kogălniceanu, Mihail Sadoveanu,
  Mircea cel Bătrân, Mircea Eliade, Miron Costin, Neagoe Basarab, Nichita Stănescu,
  Nicolae Bălcescu, Nicolae Grigorescu, Nicolae Iorga, Nicolae Labiș, Nicolae Titulescu,
  Octavian Goga, Panait Cerna, Panait Istrati, Petre Ispirescu, Petru Maior, Petru Rareș,
  Radu de la Afumați, Radu Negru, Simion Bărnuțiu, Spiru Haret, Ștefan cel Mare,
  Ștefan cel Mare și Sfânt, Ștefan Luchian, Ștefan Octavian Iosif, Take Ionescu, Theodor Aman,
  Theodor Pallady, Timotei Cipariu, Titu Maiorescu, Traian Grozăvescu, Traian Lalescu,
  Traian Moșoiu, Traian Vuia, Tudor Arghezi, Tudor Vladimirescu, Vasile Alecsandri, Vasile Conta,
  Vasile Goldiș, Vasile Lucaciu, Vasile Lupu, Vasile Milea, Vasile Pârvan, Veronica Micle,
  Victor Babeș, Vlad Țepeș`
  .split(',')
  .map(tokenizeName)
  // Official records put the surname first: "Catargiu Lascăr".
  .flatMap((tokens) =>
    tokens.length === 2 && !tokens.some(isInitial) ? [tokens, tokens.toReversed()] : [tokens],
  );

function startsWithName(tokens, nameTokens) {
  return nameTokens.every((nameToken, index) => {
    const token = tokens[index];
    if (token === undefined) return false;
    const mayAbbreviate = index < nameTokens.length - 1 && (isInitial(token) || token.isDotted);
    return token.key === nameToken.key || (mayAbbreviate && nameToken.key.startsWith(token.key));
  });
}

/** Returns the token count of the longest known name that `tokens` start with, or 0. */
export function measureKnownName(tokens) {
  const matches = KNOWN_NAMES.filter((nameTokens) => startsWithName(tokens, nameTokens));
  return Math.max(0, ...matches.map((nameTokens) => nameTokens.length));
}
