import { account } from './features/account/feature.ts';
import { applications } from './features/applications/feature.ts';
import { cities } from './features/cities/feature.ts';
import { notifications } from './features/notifications/feature.ts';
import { onboarding } from './features/onboarding/feature.ts';
import { opportunities } from './features/opportunities/feature.ts';
import { organisations } from './features/organisations/feature.ts';
import { profiles } from './features/profiles/feature.ts';
import { search } from './features/search/feature.ts';
import { sessions } from './features/sessions/feature.ts';
import { trades } from './features/trades/feature.ts';
import { uploads } from './features/uploads/feature.ts';
import type { Feature } from './platform/feature.ts';

export const features: Feature[] = [
  account,
  applications,
  cities,
  notifications,
  onboarding,
  opportunities,
  organisations,
  profiles,
  search,
  sessions,
  trades,
  uploads,
];
