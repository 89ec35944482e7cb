import type { PersonalData } from '../../platform/feature.ts';

export const availabilityData: PersonalData = { async erase() {}, async export() {} };
