import type { Migration } from '../platform/db/migrate.ts';
import { platform } from './001-platform.ts';
import { accounts } from './002-accounts.ts';
import { search } from './003-search.ts';
import { profiles } from './004-profiles.ts';
import { opportunities } from './005-opportunities.ts';
import { visibility } from './006-visibility.ts';
import { projects } from './007-projects.ts';
import { feed } from './008-feed.ts';
import { messages } from './009-messages.ts';
import { alerts } from './010-alerts.ts';
import { events } from './011-events.ts';
import { moderation } from './012-moderation.ts';
import { ownData } from './013-own-data.ts';
import { finding } from './014-finding.ts';
import { imports } from './015-imports.ts';
import { hiring } from './016-hiring.ts';
import { portfolios } from './017-portfolios.ts';

/** In order. A database records these names, so a released migration is never renamed or edited. */
export const migrations: Record<string, Migration> = {
  platform,
  accounts,
  search,
  profiles,
  opportunities,
  visibility,
  projects,
  feed,
  messages,
  alerts,
  events,
  moderation,
  ownData,
  finding,
  imports,
  hiring,
  portfolios,
};
