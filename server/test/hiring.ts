import { setMyAvailability } from '@coulisses/contract/availability';

export const setAvailability = (person, { findable = true, busy = [] } = {}) =>
  person.call(setMyAvailability, { body: { findable, busy } });
