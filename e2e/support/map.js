const STREET_NAMES = [
  'Strada Lipscani',
  'Calea Moșilor',
  'Bulevardul Unirii',
  'Strada General Constantin Budișteanu',
  'Șoseaua Mihai Bravu',
];

// A sunflower spiral: even density with no randomness, and each order further out than the last.
const SPREAD_ORDERS_SQL = `
  INSERT INTO orders (recycler_id, created_at, lat, lng, public_lat, public_lng, declared_count,
    address_text, area_text, mostly_glass, stairs_without_lift, reliable_recycler)
  SELECT $recyclerId, now() - index * interval '7 minutes', lat, lng, lat, lng,
    20 + 5 * (index * 7 % 27), street || ' ' || index, street || ', București',
    index % 5 = 2, index % 7 = 2, index % 3 = 1
  FROM generate_series(1, $count::int) AS index,
    LATERAL (SELECT $radiusKm * sqrt(index / $count::float8) AS km, index * 2.39996 AS angle) AS polar,
    LATERAL (
      SELECT round(($lat + km * sin(angle) / 111.2)::numeric, 3) AS lat,
        round(($lng + km * cos(angle) / (111.2 * cosd($lat)))::numeric, 3) AS lng,
        ($streets::text[])[1 + index % ${STREET_NAMES.length}] AS street
    ) AS point`;

/** Inserts `count` open orders within `radiusKm` of `center`, past the limit on posting. */
export async function spreadOpenOrders(server, { center, count, radiusKm }) {
  const recycler = await server.createRecycler();
  const bind = { recyclerId: recycler.id, ...center, count, radiusKm, streets: STREET_NAMES };
  await server.selectRows(SPREAD_ORDERS_SQL, bind);
}

/** Resolves with the `{ lat, lng, zoom }` of the interactive map. */
export async function readCamera(page) {
  return JSON.parse(await page.getByTestId('map').getAttribute('data-camera'));
}

/** Drags the interactive map by `x` and `y` pixels. */
export async function dragMap(page, { x, y }) {
  const box = await page.getByTestId('map').boundingBox();
  const start = { x: box.x + (box.width - x) / 2, y: box.y + (box.height - y) / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + x, start.y + y, { steps: 4 });
  // Leaflet adds inertia unless the pointer rests before it is released.
  await page.waitForTimeout(100);
  await page.mouse.up();
}
