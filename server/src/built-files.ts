import { fileURLToPath } from 'node:url';

/** The path of something that the build makes. This file and the bundle both sit two folders below the root. */
export function builtFile(name: 'web' | 'cities.db'): string {
  return fileURLToPath(new URL(`../../dist/${name}`, import.meta.url));
}
