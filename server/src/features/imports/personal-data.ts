import type { PersonalData } from '../../platform/feature.ts';

export const importsData: PersonalData = { async erase() {}, async export() {} };
