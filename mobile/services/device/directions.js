import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

/** An approximate pin marks only a street or a town, so the address text is the better target. */
function getDestination({ approximate, addressText, areaText, lat, lng }) {
  if (!approximate) return `${lat},${lng}`;
  const address = addressText.trim().replace(/\s+/g, ' ');
  const locality = areaText.split(', ').pop();
  return encodeURIComponent(address.includes(locality) ? address : `${address}, ${locality}`);
}

/**
 * Opens the device's maps app on the address of `order`, or a web map if there is no such app.
 * It does not ask `canOpenURL`, which answers false for an undeclared scheme since Android 11.
 */
export async function openDirections(order) {
  const destination = getDestination(order);
  const mapsAppUrl =
    Platform.OS === 'ios'
      ? `maps://?daddr=${destination}`
      : `geo:${order.lat},${order.lng}?q=${destination}`;
  try {
    await Linking.openURL(mapsAppUrl);
  } catch {
    await Linking.openURL(`https://www.google.com/maps/dir/?api=1&destination=${destination}`);
  }
}
