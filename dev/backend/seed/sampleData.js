// Invented people at real streets of Bucharest. Positions are approximate.

export const TEST_LOGINS = {
  recycler: { email: 'ana@example.com', displayName: 'Ana Pop', activeRole: 'recycler' },
  collector: { email: 'mihai@example.com', displayName: 'Mihai Dobre', activeRole: 'collector' },
};

export const TEST_RECYCLER_ADDRESS = {
  addressText: 'Strada Popa Nan 24, București',
  lat: 44.43391,
  lng: 26.12437,
  doorDetails: { block: 'A2', stair: '1', floor: '3', flat: '14', intercom: '14', phone: null },
};

/** The pickups between the two test logins, oldest first. */
export const PAST_PICKUPS = [
  { daysAgo: 45, declaredCount: 35 },
  { daysAgo: 37, declaredCount: 60 },
  { daysAgo: 30, declaredCount: 48, actualCount: 44 },
  { daysAgo: 23, declaredCount: 80 },
  { daysAgo: 16, declaredCount: 30 },
  { daysAgo: 13, declaredCount: 42 },
  { daysAgo: 8, declaredCount: 55 },
  { daysAgo: 1, declaredCount: 40, actualCount: 38 },
];

const WEEKDAY_EVENINGS = { days: [1, 2, 3, 4, 5], fromHour: 17, toHour: 21 };
const WEEKENDS = { days: [6, 7], fromHour: 10, toHour: 18 };
const DAYTIME = { days: [1, 2, 3, 4, 5, 6, 7], fromHour: 8, toHour: 20 };

/** One open order for each household. */
export const HOUSEHOLDS = [
  ['Elena', 40, 'Strada Lipscani 21', 44.43172, 26.09934, { note: 'Sunați la interfon 7.' }],
  ['Radu', 120, 'Calea Victoriei 142', 44.44652, 26.09071, { pickupHours: DAYTIME }],
  ['Ioana', 25, 'Bulevardul Unirii 35', 44.42683, 26.11352],
  ['Sorin', 64, 'Calea Moșilor 209', 44.44186, 26.11794, { mostlyGlass: true }],
  ['Maria', 90, 'Strada Polonă 45', 44.44812, 26.10386, { stairsWithoutLift: true }],
  ['Andrei', 32, 'Calea Dorobanților 180', 44.45934, 26.09561],
  ['Cristina', 150, 'Calea Griviței 160', 44.45021, 26.07243, { pickupHours: WEEKENDS }],
  ['Vlad', 18, 'Strada Sabinelor 60', 44.42154, 26.08372, { bagsOutside: true }],
  ['Doina', 75, 'Calea Văcărești 276', 44.41207, 26.11389, { pickupHours: DAYTIME }],
  ['George', 200, 'Bulevardul Iuliu Maniu 59', 44.43398, 26.02174],
  ['Alina', 45, 'Drumul Taberei 82', 44.41763, 26.02851, { pickupHours: WEEKDAY_EVENINGS }],
  ['Bogdan', 56, 'Strada Liviu Rebreanu 13', 44.42519, 26.15847],
  ['Simona', 300, 'Șoseaua Colentina 26', 44.45561, 26.13472, { mostlyGlass: true }],
  ['Florin', 28, 'Șoseaua Olteniței 140', 44.39062, 26.12618],
  ['Irina', 110, 'Bulevardul Ion Mihalache 123', 44.46608, 26.06719],
  ['Tudor', 36, 'Strada Mântuleasa 12', 44.43445, 26.11428],
].map(([displayName, declaredCount, street, lat, lng, optionalFields]) => ({
  displayName,
  order: { declaredCount, addressText: `${street}, București`, lat, lng, ...optionalFields },
}));
