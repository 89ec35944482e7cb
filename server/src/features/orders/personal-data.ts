import type { PersonalData } from '../../platform/feature.ts';

export const ordersData: PersonalData = { async erase() {}, async export() {} };
