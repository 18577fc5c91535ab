import * as z from 'zod';
import { LiveClass } from './classes';
import { feature } from './core/endpoint';
import { ById, Day, Person } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import { Figures } from './performance';

export const FIRST_STEPS = ['settings', 'teachers', 'batches', 'plans', 'students', 'classes'] as const;

export const OwnerOverview = z.object({
  steps: z.record(z.enum(FIRST_STEPS), z.boolean()),
  attendanceToday: z.object({ present: z.int(), expected: z.int() }),
  collectedTodayMinor: z.int(),
  collectedThisMonthMinor: z.int(),
  overdueMinor: z.int(),
  doubtsWaiting: z.int(),
});
export type OwnerOverview = z.infer<typeof OwnerOverview>;

/** Each reason is null unless it applies. */
export const SlippingStudent = Person.extend({
  phone: z.string().nullable(),
  absences: z.object({ missed: z.int(), held: z.int() }).nullable(),
  /** Percentages: the last test, and the average of those before it. */
  fall: z.object({ before: z.number(), latest: z.number() }).nullable(),
  missingWork: z.int().nullable(),
});
export type SlippingStudent = z.infer<typeof SlippingStudent>;

export const home = feature('home', {
  overview: {
    summary: 'The institute’s day, and which first steps are done',
    method: 'GET',
    path: '/home-reports/overview',
    roles: ['admin'],
    reply: OwnerOverview,
  },
  slipping: {
    summary: 'Students who are slipping, each with the reasons',
    method: 'GET',
    path: '/home-reports/slipping',
    roles: ['admin'],
    query: PageQuery,
    reply: pageOf(SlippingStudent),
  },
  childWeek: {
    summary: 'A child’s week, beside the four weeks before it',
    method: 'GET',
    path: '/students/:id/week',
    roles: ['parent'],
    params: ById,
    query: z.object({ ending: Day }),
    reply: z.object({ child: Person, week: Figures, before: Figures }),
  },
  childClasses: {
    summary: 'A child’s live and coming classes',
    method: 'GET',
    path: '/students/:id/classes',
    roles: ['parent'],
    params: ById,
    query: PageQuery,
    reply: pageOf(
      LiveClass.pick({
        id: true,
        title: true,
        subject: true,
        teacherName: true,
        startAt: true,
        status: true,
      }),
    ),
  },
});
