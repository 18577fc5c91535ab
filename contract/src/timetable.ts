import * as z from 'zod';
import { ClassDetails, LiveClass } from './classes';
import { feature, Role, STAFF } from './core/endpoint';
import { ById, Day, Done, Id, Instant, Person, Search, Title } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import { DAY, dayInIndia, plus } from './core/time';

const MAX_DAYS_AHEAD = 400;

export const Scheduling = ClassDetails.extend({
  id: Id,
  /** For a new class: the days of the week on which it repeats, with Monday as 1. None means once. */
  weekdays: z.array(z.int().min(1).max(7)).max(7),
  until: Day,
  /** For a class of a series: make the same changes to the later ones too. */
  andFollowing: z.boolean(),
  despiteClashes: z.boolean(),
}).refine(
  ({ weekdays, until, startAt }) =>
    weekdays.length === 0 ||
    (until >= dayInIndia(startAt) && until <= dayInIndia(plus(startAt, MAX_DAYS_AHEAD * DAY))),
  { path: ['until'], error: 'until_out_of_range' },
);
export type Scheduling = z.infer<typeof Scheduling>;

export const Clash = z.object({
  id: Id,
  of: z.enum(['teacher', 'batch']),
  title: z.string(),
  startAt: Instant,
});
export type Clash = z.infer<typeof Clash>;

export const HolidayDetails = z
  .object({ title: Title, firstDay: Day, lastDay: Day })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay, { path: ['lastDay'], error: 'ends_before_start' });

export const Holiday = HolidayDetails.safeExtend({ id: Id });
export type Holiday = z.infer<typeof Holiday>;

export const WeekClass = LiveClass.pick({
  id: true,
  title: true,
  subject: true,
  startAt: true,
  status: true,
  notHeld: true,
  batchName: true,
  teacherName: true,
});
export type WeekClass = z.infer<typeof WeekClass>;

export const timetable = feature('timetable', {
  schedule: {
    summary:
      'Schedule a class or a weekly series, or change one; when it would clash, nothing is saved unless asked',
    method: 'POST',
    path: '/timetable',
    roles: STAFF,
    body: Scheduling,
    reply: z.object({
      /** Null when the clashes held it back. */ firstClassId: Id.nullable(),
      clashes: z.array(Clash),
    }),
  },
  cancelFollowing: {
    summary: 'Cancel a class and the later ones of its series',
    method: 'POST',
    path: '/classes/:id/cancel-following',
    roles: STAFF,
    params: ById,
    reply: Done,
  },
  teachers: {
    summary: 'Who can be asked to substitute',
    method: 'GET',
    path: '/timetable/teachers',
    roles: STAFF,
    query: PageQuery.extend({ search: Search }),
    reply: pageOf(Person),
  },
  week: {
    summary: 'Seven days of one’s own classes, or of one’s children’s',
    method: 'GET',
    path: '/timetable',
    roles: Role.options,
    query: PageQuery.extend({ from: Day, batchId: Id.optional() }),
    reply: pageOf(WeekClass),
  },
  holidays: {
    summary: 'Holidays that end on or after a day',
    method: 'GET',
    path: '/holidays',
    roles: Role.options,
    query: PageQuery.extend({ from: Day }),
    reply: pageOf(Holiday),
  },
  addHoliday: {
    summary: 'Declare a holiday, which cancels its classes',
    method: 'PUT',
    path: '/holidays/:id',
    roles: ['admin'],
    params: ById,
    body: HolidayDetails,
    reply: Done,
  },
  removeHoliday: {
    summary: 'Withdraw a holiday, which restores its coming classes',
    method: 'DELETE',
    path: '/holidays/:id',
    roles: ['admin'],
    params: ById,
    reply: Done,
  },
});
