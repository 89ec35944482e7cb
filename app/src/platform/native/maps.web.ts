import { openPage } from './browser';

export function openInMaps(place: string): Promise<void> {
  return openPage(`https://www.openstreetmap.org/search?query=${encodeURIComponent(place)}`);
}
