import type { Language } from '@coulisses/contract/core/language';
import type { Field } from '@coulisses/contract/fields';
import type { DevicePlatform, NotificationType } from '@coulisses/contract/notifications';
import type { Generated } from 'kysely';
import type { Json } from '../../platform/db/json.ts';

/** What a notification and a push both say. */
export interface News {
  /** The person that the text names, whose deletion removes it. */
  actorId: string | null;
  type: NotificationType;
  targetId: string;
  path: string;
  /** Worded in every language, so that the list follows a change of language. */
  title: Json<Record<Language, string>>;
  body: Json<Record<Language, string>>;
}

export interface NotificationRow extends News {
  id: string;
  userId: string;
  read: 0 | 1;
  createdAt: number;
}

/** Someone who has changed nothing has no row, and hears of everything. */
interface SettingsTable extends Record<NotificationType | 'email', Generated<0 | 1>> {
  userId: string;
  /** Null while they are the profile's fields. */
  followedFields: Json<Field[]> | null;
}

interface ReminderRow {
  userId: string;
  /** When the first news came that no mail has covered. */
  since: number;
  /** When to look at what is still unread. Null while nothing waits. */
  dueAt: number | null;
  quietUntil: number;
}

interface DeviceRow {
  /** New whenever the token changes hands, so that nothing queued for one person reaches the next. */
  id: string;
  sessionId: string;
  userId: string;
  token: string;
  platform: DevicePlatform;
  updatedAt: number;
}

export interface PushRow extends News {
  id: string;
  expiresAt: number;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    notifications: NotificationRow;
    notificationSettings: SettingsTable;
    /** An opportunity that is being announced, by its id, and how far through the members that has got. */
    announcements: {
      id: string;
      reachedUserId: string;
      /** One opportunity for each field concerned, with how many it stands for. */
      leads: Json<Record<string, number>>;
    };
    reminders: ReminderRow;
    devices: DeviceRow;
    /** One request to the push service, until it is made. */
    pushes: PushRow;
    pushRecipients: { pushId: string; deviceId: string };
    /** The receipts still to be read, by the push service's ids. */
    pushReceipts: { id: string; deviceId: string; dueAt: number; expiresAt: number };
  }
}
