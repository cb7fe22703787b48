import { useApiClient } from '@naveta/mobile/context/ServicesContext';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Leaflet from 'leaflet';
import { useEffect, useState } from 'react';
import { createLabels } from './labels';
import { createGraticule, createLocalityAreas, createStreetLines } from './shapes';

/** A city covers the view even when its centre lies this many degrees outside. */
const MIN_LOCALITY_GRID_STEP = 0.125;

/** Grows the view outwards to a grid, so that small movements reuse one request. */
function snapBounds(bounds, minStep = 0) {
  const span = Math.max(bounds.getNorth() - bounds.getSouth(), 0.001);
  const step = Math.max(2 ** Math.floor(Math.log2(span / 3)), minStep);
  return {
    south: (Math.floor(bounds.getSouth() / step) - 1) * step,
    west: (Math.floor(bounds.getWest() / step) - 1) * step,
    north: (Math.ceil(bounds.getNorth() / step) + 1) * step,
    east: (Math.ceil(bounds.getEast() / step) + 1) * step,
  };
}

function useBasemapData(params) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['basemap', params],
    queryFn: ({ signal }) => apiClient.get('/dev/basemap', { params, signal }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 60_000,
    meta: { persist: false },
  }).data;
}

function createRenderer(map) {
  // Below Leaflet's overlay pane, which holds the app's own line and circle.
  map.createPane('basemap').style.zIndex = 300;
  return Leaflet.svg({ pane: 'basemap', padding: 0.5 });
}

/** Draws localities and imported streets on `map`. Where there are no streets it draws a graticule. */
export function Basemap({ map, colors }) {
  const [renderer] = useState(() => createRenderer(map));
  const [bounds, setBounds] = useState(() => map.getBounds());
  const localities = useBasemapData(snapBounds(bounds, MIN_LOCALITY_GRID_STEP))?.localities;
  const streets = useBasemapData(snapBounds(bounds))?.streets;

  useEffect(() => {
    const updateBounds = () => setBounds(map.getBounds());
    map.on('moveend', updateBounds);
    return () => map.off('moveend', updateBounds);
  }, [map]);

  useEffect(() => {
    const view = { map, bounds, colors, renderer };
    const hasStreets = streets?.length > 0;
    const layers = [
      ...createLocalityAreas(view, localities ?? [], { isShaded: !hasStreets }),
      ...(hasStreets ? createStreetLines(view, streets) : createGraticule(view)),
      ...createLabels(view, localities ?? [], streets ?? []),
    ];
    const attribution = hasStreets ? '© OpenStreetMap contributors · GeoNames' : '© GeoNames';
    const group = Leaflet.layerGroup(layers, { attribution }).addTo(map);
    return () => group.remove();
  }, [map, bounds, colors, renderer, localities, streets]);

  return null;
}
