import type { PersonalData } from '../../platform/feature.ts';

export const doorData: PersonalData = { async erase() {}, async export() {} };
