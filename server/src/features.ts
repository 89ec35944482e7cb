import { account } from './features/account/feature.ts';
import { alerts } from './features/alerts/feature.ts';
import { applications } from './features/applications/feature.ts';
import { availability } from './features/availability/feature.ts';
import { blocks } from './features/blocks/feature.ts';
import { cities } from './features/cities/feature.ts';
import { door } from './features/door/feature.ts';
import { erasure } from './features/erasure/feature.ts';
import { events } from './features/events/feature.ts';
import { feed } from './features/feed/feature.ts';
import { follows } from './features/follows/feature.ts';
import { hiring } from './features/hiring/feature.ts';
import { imports } from './features/imports/feature.ts';
import { messages } from './features/messages/feature.ts';
import { moderation } from './features/moderation/feature.ts';
import { notifications } from './features/notifications/feature.ts';
import { onboarding } from './features/onboarding/feature.ts';
import { opportunities } from './features/opportunities/feature.ts';
import { orders } from './features/orders/feature.ts';
import { organisations } from './features/organisations/feature.ts';
import { portfolios } from './features/portfolios/feature.ts';
import { posts } from './features/posts/feature.ts';
import { profiles } from './features/profiles/feature.ts';
import { projects } from './features/projects/feature.ts';
import { resumes } from './features/resumes/feature.ts';
import { saved } from './features/saved/feature.ts';
import { search } from './features/search/feature.ts';
import { sessions } from './features/sessions/feature.ts';
import { sockets } from './features/sockets/feature.ts';
import { trades } from './features/trades/feature.ts';
import { uploads } from './features/uploads/feature.ts';
import type { Feature } from './platform/feature.ts';
import { website } from './website/website.ts';

export const features: Feature[] = [
  account,
  alerts,
  applications,
  availability,
  blocks,
  cities,
  door,
  erasure,
  events,
  feed,
  follows,
  hiring,
  imports,
  messages,
  moderation,
  notifications,
  onboarding,
  opportunities,
  orders,
  organisations,
  portfolios,
  posts,
  profiles,
  projects,
  resumes,
  saved,
  search,
  sessions,
  sockets,
  trades,
  uploads,
  website,
];
