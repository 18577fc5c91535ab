import { classes, isStaff, Refusal } from '@online-classes/contract';
import { sql, type SqlBool } from 'kysely';
import { audience } from '../../core/access';
import type { Caller } from '../../core/context';
import { paginate } from '../../core/db/paging';
import { route } from '../../core/route';
import { publish, signal, type Tx } from '../../core/transaction';
import { requireStatus, visibleClass, visibleClasses } from './queries';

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

async function publishQueue(tx: Tx, liveClass: { id: string; batchId: string }, studentIds: string[]) {
  publish(tx, [...studentIds, ...(await audience(tx, 'staff', [liveClass.batchId]))], classes.hands);
  signal(tx, 'rooms', [liveClass.id]);
}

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
      await tx.db
        .insertInto('handRaises')
        .values({ ...body, classId: liveClass.id, studentId: tx.user.id, raisedAt: tx.now, state: 'raised' })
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
      const silenced = await tx.db
        .updateTable('handRaises')
        .set({ state: 'lowered' })
        .where('classId', '=', liveClass.id)
        .where('state', '=', sql.lit('accepted'))
        .returning('studentId')
        .execute();
      await tx.db.updateTable('handRaises').set({ state: 'accepted' }).where('id', '=', handId).execute();
      await publishQueue(tx, liveClass, [studentId, ...silenced.map((hand) => hand.studentId)]);
    },
  }),

  route(classes.lowerHand, {
    authorize: lockedHand,
    async handle(tx, { handId, studentId, ...liveClass }) {
      await tx.db.updateTable('handRaises').set({ state: 'lowered' }).where('id', '=', handId).execute();
      await publishQueue(tx, liveClass, [studentId]);
    },
  }),
];
