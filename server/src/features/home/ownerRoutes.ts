import { dayInIndia, home, type OwnerOverview, startOfDayInIndia } from '@online-classes/contract';
import { keyBy } from 'es-toolkit';
import { sql } from 'kysely';
import { visibleStudents } from '../../core/access';
import { isAnyOf } from '../../core/db/expressions';
import { adminOnly, found, route } from '../../core/route';
import { heldDuringEnrolment, isLiveAttendanceOf, wasPresent } from '../classes/attendance';
import { slippingStudents } from './slipping';

export const ownerRoutes = [
  route(home.overview, {
    authorize: adminOnly,
    async handle({ db, now }) {
      const today = dayInIndia(now);
      const collectedSince = (day: string) =>
        sql`(select coalesce(sum(credit_minor), 0) from ledger_entries where method is not null and recorded_at >= ${startOfDayInIndia(day)})`;
      const { rows } = await sql<OwnerOverview>`
        select
          json_build_object(
            'settings', exists (select from institute),
            'teachers', exists (select from users where role = 'teacher') or exists (select from role_grants),
            'batches', exists (select from batches),
            'plans', exists (select from batch_fee_plans) or exists (select from issued_plans),
            'students', exists (select from enrolments),
            'classes', exists (select from classes)
          ) as steps,
          (
            select json_build_object(
              'expected', count(*),
              'present', count(*) filter (where ${wasPresent(now)})
            )
            from classes join enrolments on ${heldDuringEnrolment} left join attendance on ${isLiveAttendanceOf()}
            where classes.started_at >= ${startOfDayInIndia(today)}
          ) as attendance_today,
          ${collectedSince(today)} as collected_today_minor,
          ${collectedSince(`${today.slice(0, 8)}01`)} as collected_this_month_minor,
          (select coalesce(sum(balance_minor), 0) from invoices where balance_minor > 0 and due_on < ${today}) as overdue_minor,
          (select count(*) from doubts where waiting_since is not null) as doubts_waiting
      `.execute(db);
      return found(rows[0]);
    },
  }),

  route(home.slipping, {
    authorize: visibleStudents,
    async handle(ctx, students, { query: { cursor, limit } }) {
      const all = await slippingStudents(ctx);
      const from = all.findIndex(({ id }) => id === cursor) + 1;
      const page = all.slice(from, from + limit);
      const people = keyBy(
        await students
          .select(['id', 'name', 'phone'])
          .where(
            isAnyOf(
              'id',
              page.map(({ id }) => id),
            ),
          )
          .execute(),
        ({ id }) => id,
      );
      const items = page.flatMap((reasons) => {
        const person = people[reasons.id];
        return person ? { ...reasons, ...person } : [];
      });
      return { items, next: from + limit < all.length ? (page.at(-1)?.id ?? null) : null };
    },
  }),
];
