import type { PersonalData } from '../../platform/feature.ts';

export const followsData: PersonalData = { async erase() {}, async export() {} };
