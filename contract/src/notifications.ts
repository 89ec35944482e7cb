import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { id, instant } from './core/values.ts';

export const notificationTypes = ['message', 'bravo', 'follower', 'application', 'opportunity'] as const;
export type NotificationType = (typeof notificationTypes)[number];

const notification = z.object({
  id: z.string(),
  type: z.enum(notificationTypes),
  title: z.string(),
  body: z.string(),
  targetId: z.string(),
  /** The screen that a tap opens. */
  path: z.string(),
  createdAt: instant,
  read: z.boolean(),
});
export type Notification = z.infer<typeof notification>;

export const listNotifications = endpoint({
  method: 'GET',
  path: '/notifications',
  summary: 'List your notifications, newest first',
  audience: 'member',
  query: pageQuery,
  reply: pageOf(notification),
});

export const getUnreadNotifications = endpoint({
  method: 'GET',
  path: '/notifications/unread',
  summary: 'Count your unread notifications, up to 100, and read the newest',
  audience: 'member',
  reply: z.object({ count: z.number(), newest: notification.nullable() }),
});

export const markNotificationsRead = endpoint({
  method: 'PUT',
  path: '/notifications/read',
  summary: 'Mark a notification and all older ones as read',
  audience: 'member',
  body: z.object({ upToId: id }),
});
