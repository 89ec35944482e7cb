import { integer, optional, primaryId, reference, type Schema, text } from '../platform/db/schema.ts';

export function feed(schema: Schema): void {
  schema.table(
    'timelineEntries',
    { sourceId: text, itemId: text },
    { primaryKey: ['sourceId', 'itemId'], indexes: [['itemId']] },
  );
  schema.table(
    'follows',
    { followerId: reference('users'), targetId: text, id: text },
    { primaryKey: ['followerId', 'targetId'], indexes: [['targetId', 'id']] },
  );
  schema.table('followerCounts', { id: text, count: integer }, { primaryKey: ['id'] });
  schema.table(
    'posts',
    {
      id: primaryId,
      authorId: text,
      authorType: text,
      writerId: optional(reference('users')),
      projectId: optional(reference('projects')),
      bravoCount: integer,
      createdAt: integer,
      editedAt: optional(integer),
      text,
    },
    {
      indexes: [
        ['authorId', 'id'],
        ['projectId', 'id'],
        ['writerId', 'id'],
      ],
    },
  );
  schema.table(
    'bravos',
    { userId: reference('users'), postId: reference('posts', 'cascade'), id: text },
    { primaryKey: ['userId', 'postId'], indexes: [['postId', 'id']] },
  );
  schema.index('notifications', ['actorId', 'targetId']);
  schema.index('users', ['cityId', 'id']);
}
