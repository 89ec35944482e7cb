import { fold } from './fold.ts';

/** A venue's address with its town, unless the organiser already ended it with the town. */
export function fullAddress({ address, city }: { address: string; city: { name: string } }): string {
  return fold(address).endsWith(` ${fold(city.name)}`) ? address : `${address}, ${city.name}`;
}
