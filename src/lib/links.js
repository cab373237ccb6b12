import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

export function callNumber(phone) {
  return openURL(`tel:${phone}`);
}

/** Opens the phone's own maps app at an address, or at the city when there is none. */
export function openDirections(city, address) {
  const destination = encodeURIComponent(
    address ? `${address}, ${city.name}, ${city.state}` : `${city.lat},${city.lng}`,
  );
  return openURL(
    Platform.OS === 'ios' ? `maps://?daddr=${destination}` : `geo:${city.lat},${city.lng}?q=${destination}`,
  );
}
