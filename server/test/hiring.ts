import { setMyAvailability } from '@coulisses/contract/availability';
import { block } from '@coulisses/contract/blocks';
import { listPersonCredits } from '@coulisses/contract/credits';
import { askOption, makeOffer, setOptionStatus } from '@coulisses/contract/hiring';
import { listNotifications } from '@coulisses/contract/notifications';

export const setAvailability = (person, { findable = true, busy = [] } = {}) =>
  person.call(setMyAvailability, { body: { findable, busy } });

/** Days of March 2099. */
export const march = (first, last = first) => {
  const [from, to] = [first, last].map((day) => `2099-03-${String(day).padStart(2, '0')}`);
  return { from, to };
};

export const terms = { role: 'Lighting technician', ...march(12, 15), expiresAt: '2099-02-01T12:00:00Z' };

export const optionBody = (admin, person, changes) => ({ ...terms, orgId: admin.orgId, userId: person.id, ...changes });

export const ask = (admin, person, changes) => admin.call(askOption, { body: optionBody(admin, person, changes) });

export const offer = (admin, { id }, changes) =>
  admin.call(makeOffer, { params: { id }, body: { ...terms, ...changes } });

export const move = (by, { id }, status, more) =>
  by.call(setOptionStatus, { params: { id }, body: { status, ...more } });

export const tryMove = (by, { id }, status, more) =>
  by.send(setOptionStatus, { params: { id }, body: { status, ...more } });

export const hold = async (admin, person, changes) => move(person, await ask(admin, person, changes), 'accepted');

export const book = async (admin, person, changes) => move(admin, await hold(admin, person, changes), 'confirmed');

export const blockBy = (person, { id }) => person.call(block, { params: { id } });

export const creditsOf = async (person) => (await person.call(listPersonCredits, { params: { id: person.id } })).items;

/** The titles of someone's notifications about applications and options, newest first. */
export const newsFor = async (person) =>
  (await person.call(listNotifications)).items.filter(({ type }) => type === 'application').map(({ title }) => title);
