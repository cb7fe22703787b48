import { resolvePin, toManualPin } from '../../utils/addressPin';

const TEXT = 'Strada Zorelelor 17, București';
const DOOR = { lat: 44.41, lng: 26.08 };
const BUCHAREST_MATCH = { lat: 44.432, lng: 26.106, precision: 'locality' };
const IASI_MATCH = { lat: 47.167, lng: 27.6, precision: 'locality' };

function createPin(source, precision = 'house') {
  return { ...DOOR, source, precision, addressText: TEXT };
}

test('a match coarser than a house is approximate', () => {
  expect(resolvePin({ addressText: TEXT, pin: null }, BUCHAREST_MATCH).approximate).toBe(true);
});

test('a saved pin survives an added flat number', () => {
  const values = { addressText: `${TEXT}, ap. 4`, pin: createPin('saved') };
  expect(resolvePin(values, BUCHAREST_MATCH)).toMatchObject({ ...DOOR, approximate: false });
});

test('a saved pin does not follow a different address in the same city', () => {
  const values = { addressText: 'Calea Moșilor 8, București', pin: createPin('saved') };
  expect(resolvePin(values, BUCHAREST_MATCH)).toMatchObject(BUCHAREST_MATCH);
});

test('a saved pin does not follow a different address that has no match', () => {
  expect(
    resolvePin({ addressText: 'Ulița Mare 3', pin: createPin('saved') }, undefined),
  ).toBeNull();
});

test('a chosen street gives way to the house once a number is added', () => {
  const house = { lat: 44.412, lng: 26.081, precision: 'house' };
  const pin = { ...createPin('suggestion', 'street'), addressText: 'Strada Zorelelor, București' };
  expect(resolvePin({ addressText: TEXT, pin }, house)).toMatchObject(house);
});

test('a device pin stays, with a warning, when the address is corrected', () => {
  const values = { addressText: 'Strada Zorelelor 19, București', pin: createPin('device') };
  expect(resolvePin(values, BUCHAREST_MATCH)).toMatchObject({ ...DOOR, needsCheck: true });
});

test('a device pin gives way to an address in another city', () => {
  const values = { addressText: 'Strada Păcurari 12, Iași', pin: createPin('device') };
  expect(resolvePin(values, IASI_MATCH)).toMatchObject(IASI_MATCH);
});

test('a manual pin outranks a distant namesake of the same text', () => {
  const values = { addressText: `${TEXT}, ap. 4`, pin: createPin('manual') };
  expect(resolvePin(values, IASI_MATCH)).toMatchObject(DOOR);
});

test('confirming an unmoved locality pin does not make it exact', () => {
  expect(toManualPin(IASI_MATCH, IASI_MATCH).precision).toBe('locality');
});
