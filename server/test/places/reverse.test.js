import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createBasemapRouter } from '@naveta/dev/backend/basemap.js';
import {
  importSampleExtract,
  SAMPLE_RETURN_MACHINE,
  SAMPLE_SUPERMARKET,
} from '@naveta/dev/places/sampleExtract.js';
import express from 'express';

import { findNearestReturnPoint } from '../../src/features/places/returnPoints.js';
import { startTestServer } from '../support/testServer.js';
import { assertAtPoint, BUCHAREST, CLUJ, createGeoClient } from './geoClient.js';

const server = await startTestServer({
  wrapApp: (app, { context }) => express().use(createBasemapRouter(context), app),
});
await importSampleExtract(server.context);
const { findPlaceAt } = await createGeoClient(server);

describe('GET /geo/reverse', () => {
  it('gives the nearest house', async () => {
    assert.deepEqual(await findPlaceAt({ lat: 44.4472, lng: 26.0996 }), {
      label: 'Strada Mihai Eminescu 5, București',
      areaText: 'Strada Mihai Eminescu, București',
      lat: 44.4471,
      lng: 26.0995,
      precision: 'house',
    });
  });

  it('gives the street where no house is near', async () => {
    const { label, precision } = await findPlaceAt({ lat: 44.425, lng: 26.0915 });
    assert.deepEqual([label, precision], ['Strada Libertății, București', 'street']);
  });

  it('pins a street at its nearest point, between its nodes', async () => {
    assertAtPoint(await findPlaceAt({ lat: 44.425, lng: 26.0915 }), [44.425, 26.091]);
  });

  it('gives the locality where no street is near', async () => {
    assert.equal((await findPlaceAt({ lat: 44.41, lng: 26.07 })).precision, 'locality');
  });
});

describe('findNearestReturnPoint', () => {
  it('finds a return machine', async () => {
    assert.deepEqual(
      await findNearestReturnPoint(server.context, BUCHAREST),
      SAMPLE_RETURN_MACHINE,
    );
  });

  it('finds a nearer supermarket', async () => {
    assert.deepEqual(
      await findNearestReturnPoint(server.context, { lat: 44.45, lng: 26.09 }),
      SAMPLE_SUPERMARKET,
    );
  });

  it('returns null where all are far away', async () => {
    assert.equal(await findNearestReturnPoint(server.context, CLUJ), null);
  });
});

describe('GET /dev/basemap', () => {
  const requestBasemap = (view) => fetch(`${server.url}/dev/basemap?${new URLSearchParams(view)}`);
  const fetchBasemap = async (view) => (await requestBasemap(view)).json();

  it('lists the streets that cross the view', async () => {
    const { streets } = await fetchBasemap({
      south: 44.422,
      west: 26.09,
      north: 44.424,
      east: 26.092,
    });
    const expectedPath = [
      [44.421, 26.091],
      [44.431, 26.091],
    ];
    assert.deepEqual(streets, [{ name: 'Strada Libertății', major: false, paths: [expectedPath] }]);
  });

  it('lists only major streets in a wide view', async () => {
    const { streets } = await fetchBasemap({ south: 44.2, west: 25.8, north: 44.7, east: 26.4 });
    assert.deepEqual(
      streets.map((street) => street.major),
      [true, true, true, true],
    );
  });

  it('lists the largest localities first', async () => {
    const { localities } = await fetchBasemap({ south: 43, west: 20, north: 49, east: 30 });
    assert.equal(localities[0].name, 'București');
  });

  it('refuses an incomplete view', async () => {
    assert.equal((await requestBasemap({ south: 44 })).status, 400);
  });
});
