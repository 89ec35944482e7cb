import { account } from './features/account/feature.ts';
import { alerts } from './features/alerts/feature.ts';
import { applications } from './features/applications/feature.ts';
import { blocks } from './features/blocks/feature.ts';
import { cities } from './features/cities/feature.ts';
import { door } from './features/door/feature.ts';
import { erasure } from './features/erasure/feature.ts';
import { events } from './features/events/feature.ts';
import { feed } from './features/feed/feature.ts';
import { follows } from './features/follows/feature.ts';
import { messages } from './features/messages/feature.ts';
import { notifications } from './features/notifications/feature.ts';
import { onboarding } from './features/onboarding/feature.ts';
import { opportunities } from './features/opportunities/feature.ts';
import { orders } from './features/orders/feature.ts';
import { organisations } from './features/organisations/feature.ts';
import { posts } from './features/posts/feature.ts';
import { profiles } from './features/profiles/feature.ts';
import { projects } from './features/projects/feature.ts';
import { search } from './features/search/feature.ts';
import { sessions } from './features/sessions/feature.ts';
import { sockets } from './features/sockets/feature.ts';
import { timelines } from './features/timelines/feature.ts';
import { trades } from './features/trades/feature.ts';
import { uploads } from './features/uploads/feature.ts';
import type { Feature } from './platform/feature.ts';
import { website } from './website/website.ts';

export const features: Feature[] = [
  account,
  alerts,
  applications,
  blocks,
  cities,
  door,
  erasure,
  events,
  feed,
  follows,
  messages,
  notifications,
  onboarding,
  opportunities,
  orders,
  organisations,
  posts,
  profiles,
  projects,
  search,
  sessions,
  sockets,
  timelines,
  trades,
  uploads,
  website,
];
