import { integer, optional, primaryId, reference, type Schema, text, withDefault } from '../platform/db/schema.ts';

const on = withDefault(integer, '1');

export function alerts(schema: Schema): void {
  schema.table(
    'notificationSettings',
    {
      userId: reference('accounts'),
      message: on,
      bravo: on,
      follower: on,
      application: on,
      opportunity: on,
      email: on,
      followedFields: optional(text),
    },
    { primaryKey: ['userId'] },
  );
  schema.table('announcements', { id: primaryId, reachedUserId: text, leads: text });
  schema.table(
    'reminders',
    { userId: reference('accounts'), since: integer, dueAt: optional(integer), quietUntil: integer },
    { primaryKey: ['userId'], indexes: [['dueAt']] },
  );

  schema.table(
    'devices',
    {
      id: primaryId,
      // However a session ends, its token goes with it.
      sessionId: reference('sessions', 'cascade'),
      userId: reference('accounts'),
      token: text,
      platform: text,
      updatedAt: integer,
    },
    { unique: [['sessionId'], ['token']], indexes: [['userId']] },
  );
  schema.table(
    'pushes',
    {
      id: primaryId,
      actorId: optional(reference('accounts')),
      type: text,
      targetId: text,
      path: text,
      title: text,
      body: text,
      expiresAt: integer,
    },
    { indexes: [['actorId'], ['targetId'], ['expiresAt']] },
  );
  schema.table(
    'pushRecipients',
    { pushId: reference('pushes', 'cascade'), deviceId: reference('devices', 'cascade') },
    { primaryKey: ['pushId', 'deviceId'], indexes: [['deviceId']] },
  );
  schema.table(
    'pushReceipts',
    { id: primaryId, deviceId: reference('devices', 'cascade'), dueAt: integer, expiresAt: integer },
    { indexes: [['deviceId'], ['dueAt'], ['expiresAt']] },
  );
}
