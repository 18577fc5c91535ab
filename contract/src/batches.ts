import * as z from 'zod';
import { feature, MEMBERS, STAFF } from './core/endpoint';
import { ById, Done, Id, Instant, Person, Search, ShortName, Title } from './core/fields';
import { pageOf, PageQuery } from './core/paging';

export const CourseDetails = z.object({
  title: Title,
  description: z.string().trim().max(2000),
  subjects: z.array(ShortName).min(1).max(30),
  archived: z.boolean(),
});

export const Course = CourseDetails.extend({ id: Id });
export type Course = z.infer<typeof Course>;

export const BatchDetails = z.object({
  courseId: Id,
  name: ShortName,
  teacherIds: z.array(Id).max(50),
  archived: z.boolean(),
});

export const Batch = z.object({
  id: Id,
  name: z.string(),
  archived: z.boolean(),
  course: Course,
  teachers: z.array(Person),
  studentCount: z.int(),
});
export type Batch = z.infer<typeof Batch>;

export const Group = z.object({ id: Id, name: z.string(), students: z.array(Person) });
export type Group = z.infer<typeof Group>;

export const GroupDetails = z.object({ batchId: Id, name: ShortName, studentIds: z.array(Id).max(2000) });

export const BatchStudent = Person.extend({ groupName: z.string().nullable(), enrolledAt: Instant });
export type BatchStudent = z.infer<typeof BatchStudent>;

const Listing = PageQuery.extend({ search: Search, show: z.enum(['active', 'archived']).default('active') });

export const batches = feature('batches', {
  courses: {
    summary: 'The institute’s courses',
    method: 'GET',
    path: '/courses',
    roles: ['admin'],
    query: Listing,
    reply: pageOf(Course),
  },
  course: {
    summary: 'What a running course is about, for anyone who might join it',
    method: 'GET',
    path: '/courses/:id',
    roles: MEMBERS,
    params: ById,
    reply: Course,
  },
  saveCourse: {
    summary: 'Create, change or archive a course',
    method: 'PUT',
    path: '/courses/:id',
    roles: ['admin'],
    params: ById,
    body: CourseDetails.extend({
      /** The course's classes and doubts take these new names. */
      renamedSubjects: z
        .array(z.object({ from: ShortName, to: ShortName }))
        .max(30)
        .optional(),
    }),
    reply: Done,
  },
  list: {
    summary: 'The batches that one studies in, teaches or runs',
    method: 'GET',
    path: '/batches',
    roles: MEMBERS,
    query: Listing.extend({ courseId: Id.optional() }),
    reply: pageOf(Batch),
  },
  get: {
    summary: 'One batch',
    method: 'GET',
    path: '/batches/:id',
    roles: MEMBERS,
    params: ById,
    reply: Batch,
  },
  save: {
    summary: 'Create, change or archive a batch',
    method: 'PUT',
    path: '/batches/:id',
    roles: ['admin'],
    params: ById,
    body: BatchDetails,
    reply: Done,
  },
  students: {
    summary: 'The students now in a batch',
    method: 'GET',
    path: '/batches/:id/students',
    roles: STAFF,
    params: ById,
    query: PageQuery.extend({ search: Search }),
    reply: pageOf(BatchStudent),
  },
  groups: {
    summary: 'A batch’s groups',
    method: 'GET',
    path: '/batches/:id/groups',
    roles: STAFF,
    params: ById,
    query: PageQuery,
    reply: pageOf(Group),
  },
  saveGroup: {
    summary: 'Create or change a group; its students leave any other group of the batch',
    method: 'PUT',
    path: '/groups/:id',
    roles: ['admin'],
    params: ById,
    body: GroupDetails,
    reply: Done,
  },
  removeGroup: {
    summary: 'Remove a group; its students stay in the batch',
    method: 'DELETE',
    path: '/groups/:id',
    roles: ['admin'],
    params: ById,
    reply: Done,
  },
});
