import {
  askOption,
  countAwaitedAnswers,
  getCalendarSubscription,
  getOption,
  listAgenda,
  makeOffer,
  readCalendar,
  revokeCalendarSubscription,
  setOptionStatus,
  startCalendarSubscription,
} from '@coulisses/contract/hiring';
import { addDays } from '@coulisses/contract/rules/periods';
import { applyTo, publishOpportunity } from '../../cast.ts';
import { ask, book, hold, optionBody, terms } from '../../hiring.ts';
import { startProject } from '../../teams.ts';
import { everyone, members } from '../callers.ts';

let count = 0;

/** Each on days of its own, since the rows are made afresh for each caller. */
const made = (make, body) => async (scene) => {
  const day = addDays('2099-01-01', count++);
  return { params: { id: (await make(scene.admin, scene.owner, { from: day, to: day })).id }, body };
};

async function token({ owner }) {
  return new URL((await owner.call(startCalendarSubscription)).url).searchParams.get('token');
}

export const rows = [
  {
    endpoint: askOption,
    gives: members(403, { admin: 201 }),
    request: ({ admin, owner }) => ({ body: optionBody(admin, owner) }),
  },
  {
    endpoint: askOption,
    about: 'for the owner’s project',
    gives: members(403, { blocked: 404, owner: 201 }),
    request: async ({ owner, stranger }) => ({
      body: optionBody(owner, stranger, { projectId: (await startProject(owner)).id }),
    }),
  },
  {
    endpoint: makeOffer,
    gives: members(404, { owner: 403, admin: 201 }),
    request: async ({ admin, owner }) => ({
      params: { id: (await applyTo(owner, await publishOpportunity(admin))).id },
      body: terms,
    }),
  },
  { endpoint: getOption, gives: members(404, { owner: 200, admin: 200 }), request: made(ask) },
  {
    endpoint: setOptionStatus,
    about: 'to accept',
    gives: members(404, { owner: 200, admin: 403 }),
    request: made(ask, { status: 'accepted' }),
  },
  {
    endpoint: setOptionStatus,
    about: 'to confirm',
    gives: members(404, { owner: 403, admin: 200 }),
    request: made(hold, { status: 'confirmed' }),
  },
  {
    endpoint: setOptionStatus,
    about: 'to cancel a booking',
    gives: members(404, { owner: 200, admin: 200 }),
    request: made(book, { status: 'cancelled', reason: 'The tour is off.' }),
  },
  { endpoint: listAgenda, gives: members(200) },
  { endpoint: countAwaitedAnswers, gives: members(200) },
  { endpoint: getCalendarSubscription, gives: members(200) },
  { endpoint: startCalendarSubscription, gives: members(200) },
  { endpoint: revokeCalendarSubscription, gives: members(204) },
  {
    endpoint: readCalendar,
    gives: everyone(200),
    request: async (scene) => ({ query: { token: await token(scene) } }),
  },
  {
    endpoint: readCalendar,
    about: 'with the owner’s id for a token',
    gives: everyone(404),
    request: ({ owner }) => ({ query: { token: owner.id } }),
  },
];
