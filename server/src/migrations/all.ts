import type { Migration } from '../platform/db/migrate.ts';
import { platform } from './001-platform.ts';
import { accounts } from './002-accounts.ts';
import { search } from './003-search.ts';
import { profiles } from './004-profiles.ts';
import { opportunities } from './005-opportunities.ts';

/** In order. A database records these names, so a released migration is never renamed or edited. */
export const migrations: Record<string, Migration> = {
  platform,
  accounts,
  search,
  profiles,
  opportunities,
};
