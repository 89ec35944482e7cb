import type { PersonalData } from '../../platform/feature.ts';
import { applicationsData } from '../applications/personal-data.ts';
import { notificationsData } from '../notifications/personal-data.ts';
import { organisationsData } from '../organisations/personal-data.ts';
import { profileData } from '../profiles/personal-data.ts';
import { accountData } from '../sessions/personal-data.ts';
import { uploadsData } from '../uploads/personal-data.ts';

/** By their names in the export. Erased in this order, highest feature first, so that no row is left pointing at none. */
export const personalData: Record<string, PersonalData> = {
  applications: applicationsData,
  organisations: organisationsData,
  profile: profileData,
  notifications: notificationsData,
  uploads: uploadsData,
  account: accountData,
};
