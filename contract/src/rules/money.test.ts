import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { currencies, formatMoney, parseAmount } from './money.ts';

const seeded = { seed: 1, numRuns: 300 };
const amounts = fc.integer({ min: 1, max: 1_000_000_000 });

test.for([
  ['12,50', 1250],
  ['12.50', 1250],
  ['12,5', 1250],
  [' 220 ', 22_000],
  ['12,', 1200],
  [',50', 50],
  ['19.99', 1999],
  ['1 200,50', 120_050],
  ['1,200', 120_000],
  ['1.200,50', 120_050],
  ['1’200.50', 120_050],
])('“%s” is %i minor units', ([typed, minorUnits]) => {
  expect(parseAmount(typed)).toBe(minorUnits);
});

test.for(['', ',', 'free', '-5', '1e3', '12 50', '0,500', '12,5000', '1,200,50', '1,20,000', '1 200,500', '1200 300'])(
  '“%s” is no amount',
  (typed) => {
    expect(parseAmount(typed)).toBeNaN();
  },
);

test('an amount reads back the same from each way of writing numbers', () =>
  fc.assert(
    fc.property(
      amounts,
      fc.constantFrom('en-GB', 'fr-FR', 'fr-CA', 'de-CH', 'de-DE'),
      fc.boolean(),
      (amount, locale, useGrouping) => {
        expect(parseAmount((amount / 100).toLocaleString(locale, { useGrouping }))).toBe(amount);
      },
    ),
    seeded,
  ));

test('no amount loses a cent when shown', () =>
  fc.assert(
    fc.property(amounts, fc.constantFrom(...currencies), fc.constantFrom('en', 'fr'), (amount, currency, language) => {
      const [figure] = formatMoney(amount, currency, language).match(/\d(.*\d)?/);
      expect(parseAmount(figure)).toBe(amount);
    }),
    seeded,
  ));

test('cents are shown only when there are some', () => {
  expect([formatMoney(22_000, 'EUR', 'en'), formatMoney(1250, 'EUR', 'fr')]).toEqual(['€220', '12,50\u00a0€']);
});

test('in French a pound is a pound, and the two dollars are told apart', () => {
  const written = ['GBP', 'CAD', 'USD'].map((currency) => formatMoney(700, currency, 'fr'));
  expect(written).toEqual(['7\u00a0£', '7\u00a0$CA', '7\u00a0$US']);
});
