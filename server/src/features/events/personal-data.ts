import type { PersonalData } from '../../platform/feature.ts';

export const eventsData: PersonalData = { async erase() {}, async export() {} };
