import { getMapColors } from '../../styles/mapColors';

function createColorRule(featureType, elementType, color) {
  return { featureType, elementType, stylers: [{ color }] };
}

/** Builds the Google Maps style of a theme. Points of interest lose their icons, which look like pins. */
export function buildGoogleMapStyle(isDark) {
  const colors = getMapColors(isDark);
  return [
    createColorRule('all', 'geometry', colors.builtUp),
    createColorRule('all', 'labels.text.fill', colors.label),
    createColorRule('all', 'labels.text.stroke', colors.labelHalo),
    createColorRule('administrative', 'geometry.stroke', colors.label),
    createColorRule('administrative.locality', 'labels.text.fill', colors.strongLabel),
    createColorRule('landscape.man_made', 'geometry.stroke', colors.buildingEdge),
    createColorRule('landscape.natural', 'geometry', colors.land),
    createColorRule('poi.park', 'geometry', colors.park),
    createColorRule('road', 'geometry.fill', colors.street),
    createColorRule('road', 'geometry.stroke', colors.streetEdge),
    createColorRule('road.highway', 'geometry.fill', colors.majorStreet),
    createColorRule('road.highway', 'geometry.stroke', colors.majorStreetEdge),
    createColorRule('water', 'geometry', colors.water),
    { featureType: 'poi', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  ];
}
