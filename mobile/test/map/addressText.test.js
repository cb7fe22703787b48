import { completeAddress } from '../../utils/addressText';

test.each([
  ['iasi', 'Iași', 'Iași'],
  ['Tg. Mures', 'Târgu Mureș', 'Târgu Mureș'],
  ['Timisora', 'Timișoara', 'Timișoara'],
  ['cluj nap', 'Cluj-Napoca', 'Cluj-Napoca'],
  ['Strada Lipscani 21, Buc', 'București', 'Strada Lipscani 21, București'],
  ['Calea București 5, bucuresti', 'București', 'Calea București 5, București'],
  ['Str. Zorilor 3, sc. B', 'Brașov', 'Str. Zorilor 3, sc. B, Brașov'],
  ['Iasi, str. Păcurari 12', 'Iași', 'Iasi, str. Păcurari 12'],
  ['București, strada Bucovina', 'București', 'București, strada Bucovina'],
  ['nr.349, Poienile Iz', 'Poienile Izei, Maramureș', 'nr.349, Poienile Izei, Maramureș'],
])('"%s" with the locality "%s" becomes "%s"', (typedText, label, expected) => {
  expect(completeAddress(typedText, { label, precision: 'locality' })).toBe(expected);
});

test.each([
  ['lips', 'Strada Lipscani, București', 'Strada Lipscani, București'],
  ['str lipscani21A', 'Strada Lipscani, București', 'Strada Lipscani 21A, București'],
  ['B-dul Unirii 25-27', 'Bulevardul Unirii, București', 'Bulevardul Unirii 25-27, București'],
  [
    'Bd. Unirii nr. 10, bl. B, ap. 10',
    'Bulevardul Unirii 10, București',
    'Bulevardul Unirii 10, bl. B, ap. 10, București',
  ],
  [
    'Str. 1 Decembrie 1918, nr. 1, bl. A3',
    'Strada 1 Decembrie 1918, Arad',
    'Strada 1 Decembrie 1918, nr. 1, bl. A3, Arad',
  ],
  ['Școlii 4, sc. 2', 'Strada Școlii, Sibiu', 'Strada Școlii 4, sc. 2, Sibiu'],
  ['Lipscani 21 B', 'Strada Lipscani, București', 'Strada Lipscani 21 B, București'],
])('"%s" with the street or house "%s" becomes "%s"', (typedText, label, expected) => {
  expect(completeAddress(typedText, { label, precision: 'street' })).toBe(expected);
});

test('a chosen house replaces the start of its number', () => {
  const house = { label: 'Strada Mihai Eminescu 5A, București', precision: 'house' };
  expect(completeAddress('eminescu 5', house)).toBe(house.label);
});
