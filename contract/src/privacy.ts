import * as z from 'zod';
import { User } from './accounts';
import { feature } from './core/endpoint';
import { ById, Done, Download, Instant } from './core/fields';
import { pageOf, PageQuery } from './core/paging';

/** The page that opens without signing in. */
export const PRIVACY_PAGE_PATH = '/privacy';

/** Two days inside the promised thirty, in case the server is down when a request falls due. */
export const DELETION_WAIT_DAYS = 28;

export const DeletionRequest = User.pick({
  id: true,
  name: true,
  role: true,
  email: true,
  phone: true,
}).extend({
  requestedAt: Instant,
  /** When the server carries it out, unless an admin has. */
  dueAt: Instant,
  /** An admin recorded it for the person, and so may withdraw it too. */
  byOffice: z.boolean(),
  owedMinor: z.int(),
});
export type DeletionRequest = z.infer<typeof DeletionRequest>;

export const privacy = feature('privacy', {
  mine: {
    summary: 'Where one’s own deletion request and copy of one’s data stand',
    method: 'GET',
    path: '/me/privacy',
    roles: 'signedIn',
    reply: z.object({
      deletionDueAt: Instant.nullable(),
      /** Its size is null while it is being prepared. */
      copy: z.object({ size: z.int().nullable() }).nullable(),
    }),
  },
  requestCopy: {
    summary: 'Have a ZIP of one’s own data prepared, unless there is one from the last hour',
    method: 'PUT',
    path: '/me/data-copy',
    roles: 'signedIn',
    reply: Done,
  },
  copy: {
    summary: 'The prepared copy of one’s own data',
    method: 'GET',
    path: '/me/data-copy',
    roles: 'signedIn',
    reply: Download,
  },
  requestDeletion: {
    summary: 'Ask for one’s own data to be deleted or, as an admin, record someone’s request',
    method: 'PUT',
    path: '/users/:id/deletion-request',
    roles: 'signedIn',
    params: ById,
    reply: Done,
  },
  withdrawDeletion: {
    summary: 'Withdraw one’s own request or, as an admin, one that the office recorded',
    method: 'DELETE',
    path: '/users/:id/deletion-request',
    roles: 'signedIn',
    params: ById,
    reply: Done,
  },
  deletionRequests: {
    summary: 'The requests that wait, oldest first',
    method: 'GET',
    path: '/deletion-requests',
    roles: ['admin'],
    query: PageQuery,
    reply: pageOf(DeletionRequest),
  },
  erase: {
    summary: 'Carry a request out now',
    method: 'POST',
    path: '/users/:id/erasure',
    roles: ['admin'],
    params: ById,
    reply: Done,
  },
});
