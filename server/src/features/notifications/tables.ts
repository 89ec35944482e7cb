import type { Language } from '@coulisses/contract/core/language';
import type { NotificationType } from '@coulisses/contract/notifications';
import type { Json } from '../../platform/db/json.ts';

export interface NotificationRow {
  id: string;
  userId: string;
  /** The person that the text names, whose deletion removes it. */
  actorId: string | null;
  type: NotificationType;
  targetId: string;
  path: string;
  /** Worded in every language, so that the list follows a change of language. */
  title: Json<Record<Language, string>>;
  body: Json<Record<Language, string>>;
  read: 0 | 1;
  createdAt: number;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    notifications: NotificationRow;
  }
}
