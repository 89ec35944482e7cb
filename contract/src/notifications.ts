import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { id, instant, setOf } from './core/values.ts';
import { field } from './fields.ts';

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

const notificationSettings = z.object({
  message: z.boolean(),
  bravo: z.boolean(),
  follower: z.boolean(),
  application: z.boolean(),
  opportunity: z.boolean(),
  /** Whether to be mailed about unread news while no device of theirs takes pushes. */
  email: z.boolean(),
  /** The fields whose new opportunities are announced: the profile's, until they are edited. */
  followedFields: setOf(field),
});
export type NotificationSettings = z.infer<typeof notificationSettings>;

export const getNotificationSettings = endpoint({
  method: 'GET',
  path: '/notifications/settings',
  summary: 'Read what you are notified of',
  audience: 'member',
  reply: notificationSettings,
});

export const changeNotificationSettings = endpoint({
  method: 'PATCH',
  path: '/notifications/settings',
  summary: 'Change what you are notified of',
  audience: 'member',
  body: notificationSettings.partial(),
  reply: notificationSettings,
});

const devicePlatforms = ['ios', 'android'] as const;
export type DevicePlatform = (typeof devicePlatforms)[number];

export const registerDevice = endpoint({
  method: 'PUT',
  path: '/notifications/device',
  summary: 'Have pushes sent to this session’s device, by its Expo push token',
  audience: 'member',
  body: z.object({
    token: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/),
    platform: z.enum(devicePlatforms),
  }),
});

export const unregisterDevice = endpoint({
  method: 'DELETE',
  path: '/notifications/device',
  summary: 'Stop pushes to this session’s device',
  audience: 'member',
});

/** What a push carries beside its text. */
export const pushData = z.object({
  /** Whom it is for: a push can outlast their session on the lock screen. */
  userId: z.string(),
  type: z.enum(notificationTypes),
  targetId: z.string(),
  path: z.string().regex(/^\/\w/),
});
export type PushData = z.infer<typeof pushData>;
