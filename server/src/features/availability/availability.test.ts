import { getAvailability, setMyAvailability } from '@coulisses/contract/availability';
import { invalidInput } from '@coulisses/contract/core/problem';
import { askOption } from '@coulisses/contract/hiring';
import { expect } from 'vitest';
import { refusal } from '../../../test/answers.ts';
import { ask, book, hold, march, optionBody, setAvailability } from '../../../test/hiring.ts';
import { test } from '../../../test/world.ts';

test('others learn only which days are taken, and nothing before the person opts in', async ({ world }) => {
  const [person, admin, stranger] = await Promise.all([world.member(), world.admin(), world.admin()]);
  const seen = () => stranger.call(getAvailability, { params: { id: person.id } });
  await book(admin, person, march(12, 15));
  await hold(admin, person, march(15, 17));
  await ask(admin, person, march(25));

  expect(await seen()).toEqual({ calendar: null });
  const onBookedDays = await stranger.send(askOption, { body: optionBody(stranger, person) });
  expect(onBookedDays).toMatchObject({ status: 201, body: { clashes: [], onBusyDays: false, rank: null } });

  const begun = { from: '2027-01-10', to: '2027-01-20' };
  expect(await setAvailability(person, { busy: [march(10, 11), begun, march(8, 9), march(9)] })).toEqual({
    findable: true,
    busy: [begun, march(8, 11)],
    booked: [march(12, 15)],
    option: [march(15, 17)],
  });
  expect(await seen()).toEqual({
    calendar: { busy: [{ ...begun, from: '2027-01-15' }, march(8, 15)], option: [march(16, 17)] },
  });

  const backwards = await person.send(setMyAvailability, { body: { findable: false, busy: [march(5, 4)] } });
  expect(backwards).toMatchObject(refusal(invalidInput, 'busy.0.to'));
  await setAvailability(person, { findable: false });
  expect(await seen()).toEqual({ calendar: null });
});
