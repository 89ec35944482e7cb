import type { Field } from '@coulisses/contract/fields';
import type { CareerEntry, ProfileLink, Work } from '@coulisses/contract/profiles';
import type { TradeForm } from '@coulisses/contract/trades/catalogue';
import type { Json } from '../../platform/db/json.ts';

/** A profile. It shares its account's id, and exists only once onboarding is complete. */
export interface UserRow {
  id: string;
  displayName: string;
  photoId: string | null;
  tradeId: string;
  tradeForm: TradeForm;
  furtherTradeIds: Json<string[]>;
  fields: Json<Field[]>;
  cityId: string;
  bio: string;
  skills: Json<string[]>;
  links: Json<ProfileLink[]>;
  termsAcceptedAt: number;
}

export type CareerEntryRow = Omit<CareerEntry, 'diploma'> & { userId: string };

export type WorkRow = Omit<Work, 'images' | 'project'> & { projectId: string | null };

declare module '../../platform/db/database.ts' {
  interface Tables {
    users: UserRow;
    careerEntries: CareerEntryRow;
    works: WorkRow;
  }
}
