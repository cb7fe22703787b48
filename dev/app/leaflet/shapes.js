import Leaflet from 'leaflet';

const GRATICULE_STEPS = [
  2, 1, 0.5, 0.2, 0.1, 0.05, 0.02, 0.01, 0.005, 0.002, 0.001, 0.0005, 0.0002,
];
const MAX_GRATICULE_CELL_PIXELS = 90;

/** Translucent discs of these relative radii shade a town towards its centre. */
const TOWN_BAND_FRACTIONS = [0.7, 0.45, 0.25, 0.1];
const MIN_TOWN_POPULATION = 10_000;

/** The data has no outlines, so a locality is a disc whose area grows with its population. */
export function estimateRadiusMeters({ population }) {
  return Math.max(350, 26 * population ** 0.4);
}

export function createLocalityAreas({ colors, renderer }, localities, { isShaded }) {
  const createDisc = (locality, radiusFraction, style) =>
    Leaflet.circle(locality, {
      radius: estimateRadiusMeters(locality) * radiusFraction,
      interactive: false,
      renderer,
      ...style,
    });
  const outlineStyle = { color: colors.buildingEdge, weight: 2, fill: false };
  const fillStyle = { fillColor: colors.builtUp, fillOpacity: 1, stroke: false };
  const centerStyle = { fillColor: colors.cityCenter, fillOpacity: 0.14, stroke: false };
  const towns = localities.filter(
    ({ population }) => isShaded && population >= MIN_TOWN_POPULATION,
  );
  return [
    // The fills cover the inner outlines, so overlapping discs merge into one shape.
    ...localities.map((locality) => createDisc(locality, 1, outlineStyle)),
    ...localities.map((locality) => createDisc(locality, 1, fillStyle)),
    ...towns.flatMap((town) =>
      TOWN_BAND_FRACTIONS.map((fraction) => createDisc(town, fraction, centerStyle)),
    ),
  ];
}

export function createStreetLines({ map, colors, renderer }, streets) {
  const minorWidth = Math.min(1.6 ** (map.getZoom() - 12.5), 16);
  const majorWidth = minorWidth * 1.4 + 1;
  const listPaths = (isMajor) =>
    streets.filter((street) => street.major === isMajor).flatMap((street) => street.paths);
  const createLine = (isMajor, color, weight) =>
    Leaflet.polyline(listPaths(isMajor), { color, weight, interactive: false, renderer });
  return [
    createLine(false, colors.streetEdge, minorWidth + 1.5),
    createLine(false, colors.street, minorWidth),
    createLine(true, colors.majorStreetEdge, majorWidth + 1.5),
    createLine(true, colors.majorStreet, majorWidth),
  ];
}

function listMultiples(step, min, max) {
  const firstIndex = Math.floor(min / step);
  const length = Math.ceil(max / step) - firstIndex + 1;
  return Array.from({ length }, (_value, index) => (firstIndex + index) * step);
}

/** Parallels and meridians. They are dotted, so that nobody takes them for streets. */
export function createGraticule({ map, bounds, colors, renderer }) {
  const pixelsPerDegree = map.getPixelWorldBounds().getSize().x / 360;
  const step =
    GRATICULE_STEPS.find((degrees) => degrees * pixelsPerDegree <= MAX_GRATICULE_CELL_PIXELS) ??
    GRATICULE_STEPS.at(-1);
  const area = bounds.pad(0.5);
  const latitudes = listMultiples(step, area.getSouth(), area.getNorth());
  const longitudes = listMultiples(step, area.getWest(), area.getEast());
  const lines = [
    ...latitudes.map((lat) => longitudes.map((lng) => [lat, lng])),
    ...longitudes.map((lng) => latitudes.map((lat) => [lat, lng])),
  ];
  const style = { color: colors.label, opacity: 0.35, weight: 1, dashArray: '1 5' };
  return [Leaflet.polyline(lines, { ...style, interactive: false, renderer })];
}
