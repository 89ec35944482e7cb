import type { PersonalData } from '../../platform/feature.ts';
import { isFindable, markedPeriods } from './queries.ts';
import { clearAvailability } from './save-availability.ts';

export const availabilityData: PersonalData = {
  erase: clearAvailability,

  async export(read, userId) {
    return { findable: await isFindable(read, userId), busy: await markedPeriods(read, userId) };
  },
};
