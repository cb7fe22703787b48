/** A small extract for tests. The names are real, but the geometry is made up. */
import { createAddressTags, ExtractBuilder } from './ExtractBuilder.js';
import { importBlocks } from './importBlocks.js';

/** All in București. `houses` maps each house number to its `[lat, lng]`. */
export const SAMPLE_STREETS = [
  {
    name: 'Bulevardul Unirii',
    highway: 'primary',
    points: [
      [44.4272, 26.094],
      [44.4268, 26.1025],
      [44.4258, 26.125],
    ],
    houses: { 10: [44.4268, 26.098], 12: [44.4267, 26.0995], '25-27': [44.4267, 26.11] },
  },
  {
    name: 'Calea Victoriei',
    highway: 'secondary',
    points: [
      [44.4298, 26.0965],
      [44.44, 26.0962],
      [44.452, 26.0865],
    ],
    houses: { 25: [44.433, 26.0962], 120: [44.445, 26.0925] },
  },
  {
    name: 'Șoseaua Mihai Bravu',
    highway: 'primary',
    points: [
      [44.449, 26.127],
      [44.43, 26.139],
      [44.412, 26.126],
    ],
    houses: { 42: [44.444, 26.1305] },
  },
  {
    name: 'Strada Mihai Eminescu',
    points: [
      [44.447, 26.098],
      [44.4458, 26.117],
    ],
    houses: { 5: [44.4471, 26.0995], '5A': [44.4471, 26.1], 7: [44.447, 26.1012] },
  },
  {
    name: 'Strada General Constantin Budișteanu',
    points: [
      [44.441, 26.0895],
      [44.4445, 26.0885],
    ],
    houses: { 14: [44.443, 26.0891] },
  },
  {
    name: 'Strada Libertății',
    points: [
      [44.421, 26.091],
      [44.431, 26.091],
    ],
    houses: { 3: [44.423, 26.0912] },
  },
  {
    name: 'Piața Amzei',
    points: [
      [44.4436, 26.0942],
      [44.4442, 26.0958],
    ],
    houses: { 13: [44.444, 26.0949] },
  },
  {
    name: 'Bulevardul 1 Decembrie 1918',
    highway: 'secondary',
    points: [
      [44.435, 26.175],
      [44.411, 26.178],
    ],
    houses: { 40: [44.42, 26.1771] },
  },
];

export const SAMPLE_RETURN_MACHINE = { name: 'RetuRO', kind: 'machine', lat: 44.428, lng: 26.104 };
export const SAMPLE_SUPERMARKET = {
  name: 'Supermarket Amzei',
  kind: 'supermarket',
  lat: 44.4446,
  lng: 26.0962,
};

export function buildSampleExtract() {
  const builder = new ExtractBuilder();
  for (const { name, highway, points, houses } of SAMPLE_STREETS) {
    builder.addStreet(name, points, highway);
    for (const [houseNumber, point] of Object.entries(houses)) {
      builder.addBuilding(point, createAddressTags(name, houseNumber));
    }
  }
  const addReturnPoint = ({ name, lat, lng }, tags) =>
    builder.addNode([lat, lng], { name, ...tags });
  addReturnPoint(SAMPLE_RETURN_MACHINE, { amenity: 'vending_machine', vending: 'bottle_return' });
  addReturnPoint(SAMPLE_SUPERMARKET, { shop: 'supermarket' });
  return builder;
}

export function importSampleExtract(context) {
  return importBlocks(context, [buildSampleExtract()]);
}
