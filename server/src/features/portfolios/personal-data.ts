import type { PersonalData } from '../../platform/feature.ts';

export const portfoliosData: PersonalData = { async erase() {}, async export() {} };
