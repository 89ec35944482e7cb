import type { PersonalData } from '../../platform/feature.ts';

export const projectsData: PersonalData = { async erase() {}, async export() {} };
