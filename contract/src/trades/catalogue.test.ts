import { expect, test } from 'vitest';
import { id } from '../core/values.ts';
import { fields } from '../fields.ts';
import { findTrades, tradeLabel, trades } from './catalogue.ts';

const idsFor = (typed) => findTrades(typed).map((trade) => trade.id);

test('there are at least 200 trades, with distinct ids and labels, and some in every field', () => {
  expect(trades.length).toBeGreaterThanOrEqual(200);
  expect(trades.filter((trade) => !id.safeParse(trade.id).success)).toEqual([]);
  for (const key of ['id', 'english', 'feminine', 'masculine']) {
    const shared = [...Map.groupBy(trades, (trade) => trade[key])].filter(([, alike]) => alike.length > 1);
    expect(shared.map(([label]) => label)).toEqual([]);
  }
  expect(fields.filter((field) => trades.filter((trade) => trade.fields.includes(field)).length < 15)).toEqual([]);
});

test('each label of a trade finds it first', () => {
  const misses = trades.flatMap((trade) =>
    [trade.english, trade.feminine, trade.masculine].filter((label) => idsFor(label)[0] !== trade.id),
  );
  expect(misses).toEqual([]);
});

test.for([
  ['chef op', 'director-of-photography'],
  ['DoP', 'director-of-photography'],
  ['perchiste', 'boom-operator'],
  ['regisseur lumiere', 'lighting-technician'],
  ['lumière régisseuse', 'lighting-technician'],
])('“%s” finds the %s first', ([typed, tradeId]) => {
  expect(idsFor(typed)[0]).toBe(tradeId);
});

test.for([
  ['électro', /electrician|lighting/i],
  ['spark', /electrician|lighting/i],
  ['régie', /manager/i],
])('“%s” finds its trades', ([typed, english]) => {
  expect(findTrades(typed)[0].english).toMatch(english);
});

test('nothing typed gives every trade, and punctuation alone gives none', () => {
  expect([idsFor(' ').length, idsFor('%').length, idsFor("'").length]).toEqual([trades.length, 0, 0]);
});

test('a French label takes the chosen form, or both with their common end written once', () => {
  expect(['feminine', 'masculine', 'both'].map((form) => tradeLabel('lighting-technician', 'fr', form))).toEqual([
    'Régisseuse lumière',
    'Régisseur lumière',
    'Régisseuse / régisseur lumière',
  ]);
});
