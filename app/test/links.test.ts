import { expect, test } from 'vitest';
import { splitOnLinks } from '@/ui/links';

test.for([
  ['See https://example.org/a?b=1.', ['https://example.org/a?b=1']],
  [
    '(www.example.studio) et vimeo.com/anouk, ou passage.fr',
    ['https://www.example.studio', 'https://vimeo.com/anouk', 'https://passage.fr'],
  ],
  ['Un.e technicien.ne, des invité.es, un.e auteur.ice', []],
  ['javascript:alert(1) file:///etc/hosts ftp://example.org/a anouk@example.org', []],
])('the links in “%s”', ([text, links]) => {
  const stretches = splitOnLinks(text);
  expect(stretches.flatMap(({ href }) => href ?? [])).toEqual(links);
  expect(stretches.map((stretch) => stretch.text).join('')).toBe(text);
});
