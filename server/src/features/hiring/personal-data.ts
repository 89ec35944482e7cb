import type { PersonalData } from '../../platform/feature.ts';

export const hiringData: PersonalData = { async erase() {}, async export() {} };
