import type { PersonalData } from '../../platform/feature.ts';

export const messagesData: PersonalData = { async erase() {}, async export() {} };
