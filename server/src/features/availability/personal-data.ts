import type { PersonalData } from '../../platform/feature.ts';
import { isFindable, markedPeriods } from './queries.ts';
import { saveAvailability } from './save-availability.ts';

export const availabilityData: PersonalData = {
  erase: (tx, userId) => saveAvailability(tx, userId, { findable: false, busy: [] }),

  async export(read, userId) {
    return { findable: await isFindable(read, userId), busy: await markedPeriods(read, userId) };
  },
};
