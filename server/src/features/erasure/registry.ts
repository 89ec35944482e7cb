import type { PersonalData } from '../../platform/feature.ts';
import { applicationsData } from '../applications/personal-data.ts';
import { availabilityData } from '../availability/personal-data.ts';
import { blocksData } from '../blocks/personal-data.ts';
import { doorData } from '../door/personal-data.ts';
import { eventsData } from '../events/personal-data.ts';
import { followsData } from '../follows/personal-data.ts';
import { hiringData } from '../hiring/personal-data.ts';
import { importsData } from '../imports/personal-data.ts';
import { messagesData } from '../messages/personal-data.ts';
import { moderationData } from '../moderation/personal-data.ts';
import { notificationsData } from '../notifications/personal-data.ts';
import { opportunitiesData } from '../opportunities/personal-data.ts';
import { ordersData } from '../orders/personal-data.ts';
import { invitationsData, organisationsData } from '../organisations/personal-data.ts';
import { portfoliosData } from '../portfolios/personal-data.ts';
import { postsData } from '../posts/personal-data.ts';
import { profileData } from '../profiles/personal-data.ts';
import { projectsData } from '../projects/personal-data.ts';
import { savedData } from '../saved/personal-data.ts';
import { accountData } from '../sessions/personal-data.ts';
import { uploadsData } from '../uploads/personal-data.ts';

/** By their names in the export. Erased in this order, highest feature first, so that no row is left pointing at none. */
export const personalData: Record<string, PersonalData> = {
  moderation: moderationData,
  saved: savedData,
  hiring: hiringData,
  portfolios: portfoliosData,
  imports: importsData,
  availability: availabilityData,
  blocks: blocksData,
  door: doorData,
  orders: ordersData,
  messages: messagesData,
  posts: postsData,
  applications: applicationsData,
  opportunities: opportunitiesData,
  events: eventsData,
  follows: followsData,
  projects: projectsData,
  invitations: invitationsData,
  organisations: organisationsData,
  profile: profileData,
  notifications: notificationsData,
  uploads: uploadsData,
  account: accountData,
};
