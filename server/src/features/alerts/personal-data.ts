import type { PersonalData } from '../../platform/feature.ts';

export const alertsData: PersonalData = { async erase() {}, async export() {} };
