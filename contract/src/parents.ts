import * as z from 'zod';
import { User } from './accounts';
import { feature } from './core/endpoint';
import { ById, Done, EnrolmentCode, Id, Instant, Person, Search } from './core/fields';
import { pageOf, PageQuery } from './core/paging';

export const ParentLink = z.object({
  id: Id,
  status: z.enum(['pending', 'approved', 'rejected', 'revoked']),
  createdAt: Instant,
  /** Null unless the link is approved. */
  child: Person.nullable(),
});
export type ParentLink = z.infer<typeof ParentLink>;

const Contact = User.pick({ id: true, name: true, email: true, phone: true });

/** A link as the office sees it, with what it needs to check that the two are family. */
export const LinkRequest = ParentLink.extend({ parent: Contact, child: Contact });
export type LinkRequest = z.infer<typeof LinkRequest>;

export const parents = feature('parents', {
  myLinks: {
    summary: 'A parent’s links to children',
    method: 'GET',
    path: '/me/parent-links',
    roles: ['parent'],
    query: PageQuery,
    reply: pageOf(ParentLink),
  },
  requestLink: {
    summary: 'Ask for a link to the student who holds a code',
    method: 'POST',
    path: '/me/parent-links',
    roles: ['parent'],
    body: z.object({ childCode: EnrolmentCode }),
    reply: Done,
  },
  removeLink: {
    summary: 'Withdraw one’s own request or link',
    method: 'DELETE',
    path: '/me/parent-links/:id',
    roles: ['parent'],
    params: ById,
    reply: Done,
  },
  links: {
    summary: 'The institute’s parent links; those that wait come oldest first',
    method: 'GET',
    path: '/parent-links',
    roles: ['admin'],
    query: PageQuery.extend({
      search: Search,
      show: z.enum(['pending', 'approved', 'ended']).default('pending'),
    }),
    reply: pageOf(LinkRequest),
  },
  approveLink: {
    summary: 'Approve a link, also one that was rejected or revoked by mistake',
    method: 'POST',
    path: '/parent-links/:id/approve',
    roles: ['admin'],
    params: ById,
    reply: Done,
  },
  endLink: {
    summary: 'Reject a waiting link, or revoke an approved one',
    method: 'POST',
    path: '/parent-links/:id/end',
    roles: ['admin'],
    params: ById,
    reply: Done,
  },
});
