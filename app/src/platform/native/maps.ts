import { Linking, Platform } from 'react-native';

export async function openInMaps(place: string): Promise<void> {
  const query = encodeURIComponent(place);
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?q=${query}`
      : `https://www.google.com/maps/search/?api=1&query=${query}`,
  );
}
