import * as z from 'zod';
import { feature } from './core/endpoint';
import { Done, Id, Instant } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import { AlertToggle, NotificationContent } from './notificationTypes';

/** A class is announced this many minutes before it starts. */
export const REMINDER_MINUTES = [30, 5];

export const Notification = z.object({
  id: Id,
  content: NotificationContent,
  createdAt: Instant,
  readAt: Instant.nullable(),
});
export type Notification = z.infer<typeof Notification>;

/** What a Web Push carries. It names its reader, since a browser may have changed hands while it was on its way. */
export interface PushMessage extends Pick<Notification, 'id' | 'content'> {
  userId: string;
}

/** A browser's device token, as `PushSubscription.toJSON()` gives it. */
export const PushToken = z.object({
  endpoint: z.url().max(2000),
  keys: z.object({
    p256dh: z.string().regex(/^[\w-]{87}$/),
    auth: z.string().regex(/^[\w-]{22}$/),
  }),
});
export type PushToken = z.infer<typeof PushToken>;

/** A phone's device token, which the app makes once. No push service is behind it: alerts come over the socket. */
const PhoneToken = z.object({ installation: Id });

export const notifications = feature('notifications', {
  list: {
    summary: 'One’s feed, newest first',
    method: 'GET',
    path: '/notifications',
    roles: 'signedIn',
    query: PageQuery,
    reply: pageOf(Notification),
  },
  unread: {
    summary: 'How many notifications are unread, and the cursor of the newest',
    method: 'GET',
    path: '/notifications/unread',
    roles: 'signedIn',
    reply: z.object({ count: z.int(), cursor: z.int() }),
  },
  markRead: {
    summary: 'Mark one notification as read, or all of them',
    method: 'POST',
    path: '/notifications/read',
    roles: 'signedIn',
    body: z.object({ id: Id.optional() }),
    reply: Done,
  },
  collectAlerts: {
    summary: 'What this device should alert to after a cursor, oldest first; these are then not pushed to it',
    method: 'POST',
    path: '/notifications/alerts',
    roles: 'signedIn',
    body: z.object({ after: z.int().min(0) }),
    reply: z.object({ cursor: z.int(), alerts: z.array(Notification) }),
  },
  settings: {
    summary: 'The alerts that one has switched off, and the key that a browser subscribes with',
    method: 'GET',
    path: '/me/alerts',
    roles: 'signedIn',
    reply: z.object({ muted: z.array(AlertToggle), pushKey: z.string() }),
  },
  setToggle: {
    summary: 'Switch one kind of alert on or off, on all of one’s devices',
    method: 'PUT',
    path: '/me/alerts/:toggle',
    roles: 'signedIn',
    params: z.object({ toggle: AlertToggle }),
    body: z.object({ on: z.boolean() }),
    reply: Done,
  },
  registerDevice: {
    summary:
      'Register the token of a device that shows alerts, until its session ends. A browser then gets Web Push.',
    method: 'PUT',
    path: '/me/push-token',
    roles: 'signedIn',
    body: z.union([PushToken, PhoneToken]),
    reply: Done,
  },
  revokeDevice: {
    summary: 'Revoke the token of a device on which alerts are no longer allowed',
    method: 'DELETE',
    path: '/me/push-token',
    roles: 'signedIn',
    reply: Done,
  },
});
