import Leaflet from 'leaflet';
import { estimateRadiusMeters } from './shapes';

const MAX_LABEL_COUNT = 70;
const CORNER_POSITION = { x: 0.2, y: 0.2 };
const LABEL_MARGIN = 10;
const CHARACTER_WIDTH_RATIO = 0.56;
const MIN_STREET_ZOOM = { major: 13.5, minor: 15 };
/** A stretch of street counts as straight while it stays within this many pixels of a line. */
const STRAIGHTNESS_TOLERANCE = 4;

const LOCALITY_STYLES = [
  { minPopulation: 100_000, fontSize: 15, className: 'map-label-city' },
  { minPopulation: 10_000, fontSize: 13, className: 'map-label-city' },
  { minPopulation: 0, fontSize: 12, className: '' },
];
const STREET_STYLE = { fontSize: 11, className: '' };

function estimateWidth({ name, fontSize }) {
  return name.length * fontSize * CHARACTER_WIDTH_RATIO;
}

function describeLocality(map, { name, lat, lng, population }) {
  const style = LOCALITY_STYLES.find(({ minPopulation }) => population >= minPopulation);
  return { ...style, name, center: map.latLngToContainerPoint([lat, lng]), angle: 0 };
}

/** Names the locality that the view lies in, for a view too close to hold its centre. */
function describeEnclosingLocality(map, localities) {
  const locality = localities.find(
    (candidate) => map.getCenter().distanceTo(candidate) < estimateRadiusMeters(candidate),
  );
  if (!locality) return [];
  return [{ ...describeLocality(map, locality), center: map.getSize().scaleBy(CORNER_POSITION) }];
}

/** Returns a candidate label for each straight stretch that can hold the name, longest first. */
function describeStreet(map, { name, paths }) {
  return paths
    .flatMap((path) => {
      const pixels = path.map((point) => map.latLngToContainerPoint(point));
      const corners = Leaflet.LineUtil.simplify(pixels, STRAIGHTNESS_TOLERANCE);
      return corners.slice(1).map((end, index) => ({ start: corners[index], end }));
    })
    .map(({ start, end }) => ({
      ...STREET_STYLE,
      name,
      length: start.distanceTo(end),
      center: start.add(end).divideBy(2),
      angle: Math.atan((end.y - start.y) / (end.x - start.x)),
    }))
    .filter((label) => label.length >= 0.6 * estimateWidth(label))
    .sort((first, second) => second.length - first.length);
}

function measureLabel(label) {
  const width = estimateWidth(label);
  const halfSize = [
    (width * Math.abs(Math.cos(label.angle))) / 2 + LABEL_MARGIN,
    (width * Math.abs(Math.sin(label.angle)) + label.fontSize) / 2 + LABEL_MARGIN,
  ];
  return Leaflet.bounds(label.center.subtract(halfSize), label.center.add(halfSize));
}

/** Keeps, in order of priority, the candidates in view that overlap and repeat no earlier one. */
function selectLabels(map, candidates) {
  const viewBox = Leaflet.bounds([0, 0], map.getSize());
  const labels = [];
  for (const candidate of candidates) {
    if (labels.length === MAX_LABEL_COUNT) break;
    if (!viewBox.contains(candidate.center)) continue;
    const box = measureLabel(candidate);
    const hasConflict = labels.some(
      (label) => label.name === candidate.name || label.box.intersects(box),
    );
    if (!hasConflict) labels.push({ ...candidate, box });
  }
  return labels;
}

function createLabelMarker(map, { name, center, angle, fontSize, className }) {
  const element = Leaflet.DomUtil.create('span', `map-label ${className}`);
  element.dataset.name = name;
  element.ariaHidden = 'true';
  Object.assign(element.style, { fontSize: `${fontSize}px`, rotate: `${angle}rad` });
  return Leaflet.marker(map.containerPointToLatLng(center), {
    icon: Leaflet.divIcon({ html: element, className: '', iconSize: [0, 0] }),
    interactive: false,
    keyboard: false,
  });
}

export function createLabels({ map }, localities, streets) {
  const labelledStreets = streets
    .filter(({ major }) => map.getZoom() >= MIN_STREET_ZOOM[major ? 'major' : 'minor'])
    .sort((first, second) => second.major - first.major);
  const candidates = [
    ...localities.map((locality) => describeLocality(map, locality)),
    ...labelledStreets.flatMap((street) => describeStreet(map, street)),
  ];
  const labels = selectLabels(map, candidates);
  if (labels.length === 0) labels.push(...describeEnclosingLocality(map, localities));
  return labels.map((label) => createLabelMarker(map, label));
}
