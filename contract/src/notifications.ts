import * as z from 'zod';
import { feature } from './core/endpoint';
import { Done, Id, Instant } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import { NotificationContent } from './notificationTypes';

export const Notification = z.object({
  id: Id,
  content: NotificationContent,
  createdAt: Instant,
  readAt: Instant.nullable(),
});
export type Notification = z.infer<typeof Notification>;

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
    summary: 'How many notifications are unread',
    method: 'GET',
    path: '/notifications/unread',
    roles: 'signedIn',
    reply: z.object({ count: z.int() }),
  },
  markRead: {
    summary: 'Mark one notification as read, or all of them',
    method: 'POST',
    path: '/notifications/read',
    roles: 'signedIn',
    body: z.object({ id: Id.optional() }),
    reply: Done,
  },
});
