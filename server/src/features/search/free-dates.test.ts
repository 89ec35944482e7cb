import { setMyAvailability } from '@coulisses/contract/availability';
import { invalidInput } from '@coulisses/contract/core/problem';
import { searchPeople } from '@coulisses/contract/search';
import { expect } from 'vitest';
import { idsOf, refusal, times } from '../../../test/answers.ts';
import { cities } from '../../../test/cast.ts';
import { test } from '../../../test/world.ts';

const tradeId = 'sound-engineer';
const march = { freeFrom: '2027-03-12', freeTo: '2027-03-15' };
const declare = (person, findable, ...busy) => person.call(setMyAvailability, { body: { findable, busy } });

test('dates find those who opted in and have none of the days taken, within the radius', async ({ world }) => {
  const [free, busyOnLastDay, undeclared, optedOut] = await times(4, () =>
    world.member({ tradeId, cityId: cities.vienne }),
  );
  const far = await world.member({ tradeId, cityId: cities.paris });
  await Promise.all([
    declare(free, true, { from: '2027-03-01', to: '2027-03-11' }, { from: '2027-03-16', to: '2027-03-20' }),
    declare(busyOnLastDay, true, { from: '2027-03-15', to: '2027-03-18' }),
    declare(optedOut, false),
    declare(far, true),
  ]);
  const q = 'sound engineer, within 50 km of Lyon';
  const found = async (dates) => (await undeclared.call(searchPeople, { query: { q, ...dates } })).items;

  expect(await found(march)).toMatchObject([{ id: free.id, availability: 'free' }]);
  expect(idsOf(await found({ freeFrom: '2027-03-12' })).sort()).toEqual(idsOf([free, busyOnLastDay]).sort());
  expect((await found({})).map(({ availability }) => availability)).toEqual([null, null, null, null]);
});

test('a period that ends before it starts is refused', async ({ world }) => {
  const query = { freeFrom: march.freeTo, freeTo: march.freeFrom };
  expect(await (await world.member()).send(searchPeople, { query })).toMatchObject(refusal(invalidInput, 'freeTo'));
});
