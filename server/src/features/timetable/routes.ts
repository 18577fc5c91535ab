import {
  type Clash,
  classes,
  DAY,
  type NotificationContent,
  plus,
  STAFF,
  startOfDayInIndia,
  timetable,
} from '@online-classes/contract';
import { uniq } from 'es-toolkit';
import { batchesOfStudents, hasRole, visibleStudents } from '../../core/access';
import type { Caller } from '../../core/context';
import { alphabetical, isAnyOf, nameMatches } from '../../core/db/expressions';
import { paginate } from '../../core/db/paging';
import { fanOut } from '../../core/events/fanOut';
import type { Feature } from '../../core/feature';
import { adminOnly, bareRoute, found, route } from '../../core/route';
import { notify, publish, transact, type Tx } from '../../core/transaction';
import { taughtBatch } from '../batches/queries';
import { classesIn, taughtClass, visibleClasses } from '../classes/queries';
import { cancelClass } from '../classes/saving';
import { clashesOf, following, observeHolidays, schedule } from './series';

/** Thrown to undo a schedule that was saved only in order to find its clashes. */
class Clashing extends Error {
  clashes: Clash[] = [];
}

const weekScope = (ctx: Caller) =>
  ctx.user.role === 'parent'
    ? classesIn(ctx, batchesOfStudents(ctx.db, visibleStudents(ctx)))
    : visibleClasses(ctx);

const holidayNews = fanOut(
  'timetable.tellOfHoliday',
  ['everyone'],
  (tx, { everyone }, news: NotificationContent | null) => {
    for (const topic of [classes, timetable]) publish(tx, everyone, topic);
    if (news) notify(tx, everyone, news);
  },
);

async function observe(
  tx: Tx,
  { title, firstDay, lastDay }: { title: string; firstDay: string; lastDay: string },
  event: 'declared' | 'withdrawn',
) {
  const changed = await observeHolidays(tx)
    .where('startAt', '>=', startOfDayInIndia(firstDay))
    .where('startAt', '<', plus(startOfDayInIndia(lastDay), DAY))
    .returning('batchId')
    .execute();
  await holidayNews.send(
    tx,
    uniq(changed.map(({ batchId }) => batchId)),
    changed.length > 0 ? { type: 'holiday', event, title, firstDay, lastDay } : null,
  );
}

export const timetableFeature: Feature = {
  routes: [
    bareRoute(timetable.schedule, {
      authorize: (ctx, { body }) => taughtBatch(ctx, body.batchId),
      handle: (ctx, _, { body }) =>
        transact(ctx, async (tx) => {
          const classIds = await schedule(tx, body);
          const clashes = await clashesOf(tx, classIds);
          if (clashes.length > 0 && !body.despiteClashes) throw Object.assign(new Clashing(), { clashes });
          const first = await tx.db
            .selectFrom('classes')
            .select('id')
            .where(isAnyOf('id', classIds))
            .orderBy('offForHoliday')
            .orderBy('startAt')
            .executeTakeFirstOrThrow();
          return { firstClassId: first.id, clashes };
        }).catch((error: unknown) => {
          if (error instanceof Clashing) return { firstClassId: null, clashes: error.clashes };
          throw error;
        }),
    }),

    route(timetable.cancelFollowing, {
      authorize: (ctx, { params }) => taughtClass(ctx, params.id).forNoKeyUpdate().executeTakeFirst(),
      async handle(tx, liveClass) {
        // A substitute has this one class, and not the series.
        await found(taughtBatch(tx, liveClass.batchId));
        if (!(await cancelClass(tx, liveClass))) return;
        // The rest go altogether, or months of cancelled classes would crowd every list.
        await tx.db.deleteFrom('classes').where('id', 'in', following(tx, liveClass.id)).execute();
      },
    }),

    route(timetable.teachers, {
      authorize: ({ db }) =>
        db
          .selectFrom('users')
          .select(['id', 'name'])
          .where(hasRole(...STAFF))
          .where('disabled', 'is', false),
      handle: (_, staff, { query }) =>
        paginate(staff.where(nameMatches(query.search, ['name'])), query, [alphabetical('name'), 'id']),
    }),

    route(timetable.week, {
      authorize: weekScope,
      handle(_, visible, { query }) {
        const from = startOfDayInIndia(query.from);
        const week = visible
          .innerJoin('batches', 'batches.id', 'classes.batchId')
          .innerJoin('users as teacher', 'teacher.id', 'classes.teacherId')
          .select(['batches.name as batchName', 'teacher.name as teacherName'])
          .where((eb) => eb.and({ 'batches.archived': false, 'classes.batchId': query.batchId }))
          .where('startAt', '>=', from)
          .where('startAt', '<', plus(from, 7 * DAY));
        return paginate(week, query, ['classes.startAt', 'classes.id']);
      },
    }),

    route(timetable.holidays, {
      authorize: ({ db }) => db.selectFrom('holidays').selectAll(),
      handle: (_, holidays, { query }) =>
        paginate(holidays.where('lastDay', '>=', query.from), query, ['firstDay', 'id']),
    }),

    route(timetable.addHoliday, {
      authorize: adminOnly,
      async handle(tx, _, { params, body }) {
        const added = await tx.db
          .insertInto('holidays')
          .values({ ...params, ...body })
          .onConflict((conflict) => conflict.doNothing())
          .returningAll()
          .executeTakeFirst();
        if (added) await observe(tx, added, 'declared');
      },
    }),

    route(timetable.removeHoliday, {
      authorize: adminOnly,
      async handle(tx, _, { params }) {
        const removed = await tx.db
          .deleteFrom('holidays')
          .where('id', '=', params.id)
          .returningAll()
          .executeTakeFirst();
        if (removed) await observe(tx, removed, 'withdrawn');
      },
    }),
  ],
  jobs: [holidayNews],
};
