import type { PersonalData } from '../../platform/feature.ts';

export const moderationData: PersonalData = { async erase() {}, async export() {} };
