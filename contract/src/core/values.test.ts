import { expect, test } from 'vitest';
import { preferredLanguage } from './language.ts';
import { date, email, webAddress } from './values.ts';

test.for([
  [' A.B@Example.test ', 'a.b@example.test'],
  ["o'neil+castings@example.co.uk", "o'neil+castings@example.co.uk"],
  ['regie@xn--thtre-7qa2b.xn--p1ai', 'regie@xn--thtre-7qa2b.xn--p1ai'],
  ['son&lumiere@example.test', 'son&lumiere@example.test'],
  ['a@example', undefined],
  ['a b@example.test', undefined],
  ['a@example.test,b@example.test', undefined],
  ['<a@example.test>', undefined],
])('the e-mail address “%s” is read as %s', ([typed, read]) => {
  expect(email.safeParse(typed).data).toBe(read);
});

test.for([
  [' vimeo.com/anouk ', 'https://vimeo.com/anouk'],
  ['http://example.test/a?b=c#d', 'http://example.test/a?b=c#d'],
  ['example.test:8080/reel', 'https://example.test:8080/reel'],
  ['Https://example.test/Reel', 'https://example.test/Reel'],
  ['javascript:alert(1)', undefined],
  ['javascript:1//example.test', undefined],
  ['mailto:a@example.test', undefined],
  ['anouk@example.test', undefined],
  ['https://vimeo.com@example.test', undefined],
  ['https://medium.com/@anouk', 'https://medium.com/@anouk'],
  ['my reel', undefined],
  ['reel', undefined],
])('the link “%s” is read as %s', ([typed, read]) => {
  expect(webAddress.safeParse(typed).data).toBe(read);
});

test('a date exists, and is near our time', () => {
  const dates = ['2028-02-29', '2027-02-29', '0001-01-01', '9999-12-31', '15/03/2027'];
  expect(dates.filter((typed) => date.safeParse(typed).success)).toEqual(['2028-02-29']);
});

test('the first language that we speak is chosen, by its whole code', () => {
  const choices = [['de', ' FR-ca;q=0.8', 'en'], ['fr_FR'], ['frr', 'en'], []].map(preferredLanguage);
  expect(choices).toEqual(['fr', 'fr', 'en', 'en']);
});
