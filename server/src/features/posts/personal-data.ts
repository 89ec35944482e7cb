import type { PersonalData } from '../../platform/feature.ts';

export const postsData: PersonalData = { async erase() {}, async export() {} };
