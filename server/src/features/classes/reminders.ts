import { DAY, HOUR, MINUTE, plus, REMINDER_MINUTES, SECOND } from '@online-classes/contract';
import { sql } from 'kysely';
import { audience } from '../../core/access';
import type { Sweep } from '../../core/jobs';
import { notify, transact, type Tx } from '../../core/transaction';
import { withSubstitute } from './queries';

/** Any later, as after an outage or for a class set at short notice, "in 30 min" would mislead. */
const MAX_LATENESS_MS = 5 * MINUTE;

/** Whichever server writes a reminder's row is the one that sends it. */
const claimDue = ({ db, now }: Tx, minutes: number) =>
  db
    .with('claimed', (query) =>
      query
        .insertInto('sentReminders')
        .columns(['classId', 'startAt', 'minutes'])
        .expression(
          db
            .selectFrom('classes')
            .innerJoin('batches', 'batches.id', 'classes.batchId')
            .select(['classes.id', 'startAt', sql.lit(minutes).as('minutes')])
            .where('status', '=', 'scheduled')
            .where('batches.archived', 'is', false)
            .where('startAt', '<=', plus(now, minutes * MINUTE))
            .where('startAt', '>', plus(now, minutes * MINUTE - MAX_LATENESS_MS))
            .orderBy('classes.id'),
        )
        .onConflict((conflict) => conflict.doNothing())
        .returning('classId'),
    )
    .selectFrom('claimed')
    .innerJoin('classes', 'classes.id', 'claimed.classId')
    .select(['classId', 'batchId', 'teacherId', 'title', 'startAt'])
    .execute();

async function remind(tx: Tx, minutes: number) {
  for (const { classId, batchId, teacherId, title, startAt } of await claimDue(tx, minutes)) {
    const students = await audience(tx, 'students', [batchId]);
    const teacher = (await withSubstitute(tx.db, classId, await audience(tx, 'staff', [batchId]))).filter(
      (id) => id === teacherId,
    );
    notify(tx, [...students, ...teacher], { type: 'reminder', classId, title, at: startAt, minutes });
  }
}

export const sendReminders: Sweep = {
  name: 'classes.sendReminders',
  everyMs: 10 * SECOND,
  run: (ctx) =>
    transact(ctx, async (tx) => {
      for (const minutes of REMINDER_MINUTES) await remind(tx, minutes);
    }),
};

/** At two a class, they would soon bury the rest of a feed. */
export const forgetOldReminders: Sweep = {
  name: 'classes.forgetOldReminders',
  everyMs: HOUR,
  run: ({ db, now }) =>
    db
      .deleteFrom('notifications')
      .where(sql`content ->> 'type'`, '=', sql.lit('reminder'))
      .where('createdAt', '<', plus(now, -DAY))
      .execute(),
};
