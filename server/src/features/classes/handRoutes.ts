import { classes, isStaff, Refusal } from '@online-classes/contract';
import { sql, type SqlBool } from 'kysely';
import type { Caller } from '../../core/context';
import { paginate } from '../../core/db/paging';
import { route } from '../../core/route';
import { lowerHands, publishQueue } from './hands';
import { requireStatus, taughtClass, visibleClass, visibleClasses } from './queries';
import { requireNotRemoved } from './removals';

const mayHandle = ({ user }: Caller) =>
  isStaff(user) ? sql<SqlBool>`true` : sql<SqlBool>`hand_raises.student_id = ${user.id}`;

/** Locks the hand's class too, so that two teachers who accept at once take turns. */
const lockedHand = (ctx: Caller, { params }: { params: { id: string } }) =>
  visibleClasses(ctx)
    .innerJoin('handRaises', 'handRaises.classId', 'classes.id')
    .select(['handRaises.id as handId', 'handRaises.studentId', 'handRaises.state'])
    .where('handRaises.id', '=', params.id)
    .where(mayHandle(ctx))
    .forNoKeyUpdate()
    .executeTakeFirst();

export const handRoutes = [
  route(classes.hands, {
    authorize: (ctx, { params }) => visibleClass(ctx, params.id).executeTakeFirst(),
    handle(ctx, liveClass, { query }) {
      const hands = ctx.db
        .selectFrom('handRaises')
        .innerJoin('users', 'users.id', 'handRaises.studentId')
        .select(['handRaises.id', 'users.name as studentName', 'question', 'raisedAt', 'state'])
        .where('classId', '=', liveClass.id)
        .where('state', '<>', sql.lit('lowered'))
        .where(mayHandle(ctx));
      return paginate(hands, query, ['raisedAt', 'handRaises.id']);
    },
  }),

  route(classes.raiseHand, {
    authorize: (ctx, { params }) => visibleClass(ctx, params.id).forShare().executeTakeFirst(),
    async handle(tx, liveClass, { body }) {
      requireStatus(liveClass, 'live');
      await requireNotRemoved(tx, liveClass.id);
      const { id: studentId, sessionId } = tx.user;
      await tx.db
        .insertInto('handRaises')
        .values({ ...body, classId: liveClass.id, studentId, sessionId, raisedAt: tx.now, state: 'raised' })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      await publishQueue(tx, liveClass, [tx.user.id]);
    },
  }),

  route(classes.acceptHand, {
    authorize: lockedHand,
    async handle(tx, { handId, studentId, state, ...liveClass }) {
      if (state === 'accepted') return;
      if (state === 'lowered') throw new Refusal('hand_not_raised');
      await lowerHands(tx, liveClass, { state: 'accepted' });
      await tx.db.updateTable('handRaises').set({ state: 'accepted' }).where('id', '=', handId).execute();
      await publishQueue(tx, liveClass, [studentId]);
    },
  }),

  route(classes.lowerHand, {
    authorize: lockedHand,
    handle: (tx, { handId, ...liveClass }) => lowerHands(tx, liveClass, { id: handId }),
  }),

  route(classes.lowerAllHands, {
    authorize: (ctx, { params }) => taughtClass(ctx, params.id).forNoKeyUpdate().executeTakeFirst(),
    handle: (tx, liveClass) => lowerHands(tx, liveClass, { state: 'raised' }),
  }),
];
