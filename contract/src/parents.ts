import * as z from 'zod';
import { feature } from './core/endpoint';
import { Id, Instant, Person } from './core/fields';
import { pageOf, PageQuery } from './core/paging';

export const ParentLink = z.object({
  id: Id,
  status: z.enum(['pending', 'approved', 'rejected', 'revoked']),
  createdAt: Instant,
  /** Null unless the link is approved. */
  child: Person.nullable(),
});
export type ParentLink = z.infer<typeof ParentLink>;

export const parents = feature('parents', {
  myLinks: {
    summary: 'A parent’s links to children',
    method: 'GET',
    path: '/me/parent-links',
    roles: ['parent'],
    query: PageQuery,
    reply: pageOf(ParentLink),
  },
});
