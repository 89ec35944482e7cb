import type { PersonalData } from '../../platform/feature.ts';

export const savedData: PersonalData = { async erase() {}, async export() {} };
