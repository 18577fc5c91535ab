import { classes } from '@online-classes/contract';
import { currentEnrolments } from '../../core/access';
import { alphabetical, nameMatches } from '../../core/db/expressions';
import { paginate } from '../../core/db/paging';
import { found, route } from '../../core/route';
import { signal } from '../../core/transaction';
import { lowerHands } from './hands';
import { requireStatus, taughtClass } from './queries';
import { removedFrom } from './removals';
import { presentSince } from './seats';

export const participantRoutes = [
  route(classes.participants, {
    authorize: (ctx, { params }) => taughtClass(ctx, params.id).executeTakeFirst(),
    handle({ db, now }, { id }, { query }) {
      const present = db
        .selectFrom('classSeats')
        .select('userId as studentId')
        .where('classId', '=', id)
        .where('seenAt', '>=', presentSince(now));
      const students = db
        .selectFrom('users')
        .select(['id', 'name', (eb) => eb('id', 'in', removedFrom(db, id)).$castTo<boolean>().as('removed')])
        .where('role', '=', 'student')
        .where('id', 'in', present.unionAll(removedFrom(db, id)))
        .where(nameMatches(query.search, ['users.name']));
      return paginate(students, query, [alphabetical('users.name'), 'users.id']);
    },
  }),

  route(classes.setRemoved, {
    authorize: (ctx, { params }) => taughtClass(ctx, params.id).forNoKeyUpdate().executeTakeFirst(),
    async handle(tx, liveClass, { params: { studentId }, body }) {
      const { db } = tx;
      requireStatus(liveClass, 'live');
      await found(
        currentEnrolments(db)
          .select('studentId')
          .where((eb) => eb.and({ batchId: liveClass.batchId, studentId }))
          .executeTakeFirst(),
      );

      const removal = { classId: liveClass.id, studentId };
      if (body.removed) {
        await db
          .insertInto('classRemovals')
          .values(removal)
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        await lowerHands(tx, liveClass, { studentId });
        signal(tx, 'rooms', [liveClass.id]);
      } else {
        await db
          .deleteFrom('classRemovals')
          .where((eb) => eb.and(removal))
          .execute();
      }
    },
  }),
];
