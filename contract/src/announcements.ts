import * as z from 'zod';
import { feature, Role, STAFF } from './core/endpoint';
import { ById, Done, Id, Instant, Title } from './core/fields';
import { pageOf, PageQuery } from './core/paging';

export const AnnouncementType = z.enum(['update', 'exam', 'special_class', 'event', 'course', 'session']);
export type AnnouncementType = z.infer<typeof AnnouncementType>;

export const AnnouncementDetails = z.object({
  batchIds: z.array(Id).min(1).max(500),
  type: AnnouncementType,
  title: Title,
  body: z.string().trim().max(5000),
});
export type AnnouncementDetails = z.infer<typeof AnnouncementDetails>;

export const Announcement = AnnouncementDetails.omit({ batchIds: true }).extend({
  id: Id,
  authorName: z.string(),
  createdAt: Instant,
  editedAt: Instant.nullable(),
  /** Only those that the reader has to do with. */
  batches: z.array(z.object({ id: Id, name: z.string() })),
  unread: z.boolean(),
  editable: z.boolean(),
});
export type Announcement = z.infer<typeof Announcement>;

export const announcements = feature('announcements', {
  list: {
    summary: 'The announcements of one’s own or one’s children’s batches, newest first',
    method: 'GET',
    path: '/announcements',
    roles: Role.options,
    query: PageQuery.extend({ show: z.enum(['all', 'unread']).default('all'), studentId: Id.optional() }),
    reply: pageOf(Announcement),
  },
  get: {
    summary: 'One announcement',
    method: 'GET',
    path: '/announcements/:id',
    roles: Role.options,
    params: ById,
    reply: Announcement,
  },
  save: {
    summary: 'Post an announcement to some batches, or correct it',
    method: 'PUT',
    path: '/announcements/:id',
    roles: STAFF,
    params: ById,
    body: AnnouncementDetails,
    reply: Done,
  },
  remove: {
    summary: 'Remove an announcement and its notifications',
    method: 'DELETE',
    path: '/announcements/:id',
    roles: STAFF,
    params: ById,
    reply: Done,
  },
  markRead: {
    summary: 'Mark one announcement as read, or all of them',
    method: 'POST',
    path: '/announcements/read',
    roles: Role.options,
    body: z.object({ id: Id.optional() }),
    reply: Done,
  },
});
