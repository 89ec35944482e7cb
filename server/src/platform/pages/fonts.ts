import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { FastifyInstance } from 'fastify';

const { resolve } = createRequire(import.meta.url);

function face(family: string, weight: number, subset = 'latin', range?: string) {
  const name = `${family.toLowerCase()}-${subset}-${weight}-normal`;
  const bytes = readFileSync(resolve(`@fontsource/${family.toLowerCase()}/files/${name}.woff2`));
  return { family, weight, range, bytes, path: `/fonts/${name}.${hash('md5', bytes)}.woff2` };
}

// Inter's other alphabets would take a page over its 100 kB, so body text leaves those to the system's font.
const faces = [
  face('Inter', 400),
  face('Inter', 600),
  face('Fraunces', 600),
  face('Fraunces', 600, 'latin-ext', 'U+0100-0130,U+0132-0151,U+0154-024F,U+1E00-1EFF'),
];

export const preloadedFonts: string[] = faces.filter(({ range }) => !range).map(({ path }) => path);

/** A font that comes late is left for the next page, so that no line moves. */
export const fontFaces: string = faces
  .map(
    ({ family, weight, range = 'U+0-FF,U+131,U+152-153,U+2BB-2BC,U+2000-206F,U+20AC,U+2122,U+2212', path }) =>
      `@font-face{font-family:${family};font-weight:${weight};font-display:optional;src:url(${path});unicode-range:${range}}`,
  )
  .join('');

export function serveFonts(server: FastifyInstance): void {
  for (const { path, bytes } of faces) {
    server.get(path, (_, reply) =>
      reply.type('font/woff2').header('cache-control', 'public, max-age=31536000, immutable').send(bytes),
    );
  }
}
