import * as z from 'zod';
import { User } from './accounts';
import { feature } from './core/endpoint';
import { ById, Done, EnrolmentCode, Id, Person, Search } from './core/fields';
import { pageOf, PageQuery } from './core/paging';

export const EnrolledStudent = User.extend({
  rollNumber: z.string().nullable(),
  batches: z.array(z.object({ id: Id, name: z.string() })),
});
export type EnrolledStudent = z.infer<typeof EnrolledStudent>;

export const enrolment = feature('enrolment', {
  students: {
    summary: 'Every student, with the batches that they are in',
    method: 'GET',
    path: '/students',
    roles: ['admin'],
    query: PageQuery.extend({
      search: Search,
      batchId: Id.optional(),
      show: z.enum(['all', 'not_enrolled']).default('all'),
    }),
    reply: pageOf(EnrolledStudent),
  },
  enrol: {
    summary: 'Enrol the student who holds a code',
    method: 'POST',
    path: '/batches/:id/students',
    roles: ['admin'],
    params: ById,
    body: z.object({ code: EnrolmentCode }),
    reply: Person,
  },
  enrolMany: {
    summary: 'Enrol many students, or move them from another batch',
    method: 'PUT',
    path: '/batches/:id/students',
    roles: ['admin'],
    params: ById,
    body: z.object({ studentIds: z.array(Id).min(1).max(2000), fromBatchId: Id.optional() }),
    reply: Done,
  },
  end: {
    summary: 'Take a student out of a batch; their own results stay',
    method: 'DELETE',
    path: '/batches/:id/students/:studentId',
    roles: ['admin'],
    params: ById.extend({ studentId: Id }),
    reply: Done,
  },
});
