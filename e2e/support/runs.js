import { importSampleExtract } from '@naveta/dev/places/sampleExtract.js';
import { postOrder } from '@naveta/server/test/support/orders.js';

/** Three homes on the way from the default position to the sample return machine. */
const RUN_STOPS = [
  {
    declaredCount: 60,
    addressText: 'Calea Victoriei 25, București',
    lat: 44.4331,
    lng: 26.0992,
    pickupHours: { days: [1, 2, 3, 4, 5, 6, 7], fromHour: 0, toHour: 24 },
  },
  {
    declaredCount: 80,
    addressText: 'Strada Libertății 3, bl. A2, București',
    lat: 44.4299,
    lng: 26.0971,
    mostlyGlass: true,
    stairsWithoutLift: true,
  },
  {
    declaredCount: 120,
    addressText: 'Bulevardul Unirii 12, București',
    lat: 44.4267,
    lng: 26.0995,
  },
];

/** Posts the orders of a three-stop run, and returns their `{ recycler, order }` in run order. */
export async function createRunOrders(server) {
  await importSampleExtract(server.context);
  return Promise.all(
    RUN_STOPS.map(async (fields) => {
      const recycler = await server.createRecycler();
      return { recycler, order: await postOrder(recycler, fields) };
    }),
  );
}
