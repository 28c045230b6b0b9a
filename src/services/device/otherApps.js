import * as Linking from 'expo-linking';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';

export const openSettings = () => Linking.openSettings();

/** Opens the phone's map app. Only the permission's state is used: the position is never read. */
export async function openDirections({ address, lat, lng }) {
  const byPosition =
    lat != null &&
    lng != null &&
    (await requestForegroundPermissionsAsync().catch(() => ({}))).granted;
  const destination = encodeURIComponent(byPosition ? `${lat},${lng}` : address);
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${destination}`
      : `geo:0,0?q=${destination}`,
  );
}
