const lightMapColors = {
  land: '#D9EEDC',
  builtUp: '#EEF2EA',
  cityCenter: '#FFF0CC',
  buildingEdge: '#C9D3CB',
  park: '#CDE9D2',
  water: '#B7DCEB',
  street: '#FFFFFF',
  streetEdge: '#D5DDD6',
  majorStreet: '#FFF3CC',
  majorStreetEdge: '#E6D49C',
  label: '#4F6773',
  strongLabel: '#263C45',
  labelHalo: '#F7FAF6',
};

const darkMapColors = {
  land: '#111B17',
  builtUp: '#181F1F',
  cityCenter: '#33474F',
  buildingEdge: '#3F4A48',
  park: '#1B3328',
  water: '#14303D',
  street: '#364140',
  streetEdge: '#1B2221',
  majorStreet: '#58605A',
  majorStreetEdge: '#1B2221',
  label: '#A3B1AE',
  strongLabel: '#DDE6E3',
  labelHalo: '#1B2221',
};

/** Returns the colours of the base map, which stay muted so that the markers stand out. */
export function getMapColors(isDark) {
  return isDark ? darkMapColors : lightMapColors;
}
