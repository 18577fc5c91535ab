import { DAY, dayInIndia, home, HOUR, MINUTE, plus, startOfDayInIndia } from '@online-classes/contract';
import { currentEnrolments, visibleStudent } from '../../core/access';
import type { Sweep } from '../../core/jobs';
import { route } from '../../core/route';
import { notify, transact } from '../../core/transaction';
import { figuresOfOne } from '../performance/figures';

const SUNDAY = 0;
const SENT_FROM_HOUR = 18;

export const weekRoute = route(home.childWeek, {
  authorize: (ctx, { params }) => visibleStudent(ctx, params.id).select(['id', 'name']).executeTakeFirst(),
  async handle(ctx, child, { query }) {
    const end = plus(startOfDayInIndia(query.ending), DAY);
    const between = (firstWeek: number, lastWeek: number) =>
      figuresOfOne(ctx, {
        studentIds: [child.id],
        batchId: undefined,
        during: [plus(end, -7 * firstWeek * DAY), plus(end, -7 * lastWeek * DAY)],
      });
    return { child, week: await between(1, 0), before: await between(5, 1) };
  },
});

export const sendWeeklySummaries: Sweep = {
  name: 'home.weeklySummaries',
  everyMs: 10 * MINUTE,
  async run(ctx) {
    // Counted from Sunday evening, this "day" runs into Monday, so a server that was down overnight still sends them.
    const ending = dayInIndia(plus(ctx.now, -SENT_FROM_HOUR * HOUR));
    if (new Date(ending).getUTCDay() !== SUNDAY) return;

    await transact(ctx, async (tx) => {
      const claimed = await tx.db
        .insertInto('sentSummaries')
        .values({ weekEnding: ending })
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirst();
      if (!claimed) return;
      const studying = currentEnrolments(tx.db)
        .innerJoin('batches', 'batches.id', 'batchId')
        .select('studentId')
        .where('archived', 'is', false)
        .where('startedAt', '<', startOfDayInIndia(ending));
      const links = await tx.db
        .selectFrom('parentLinks')
        .innerJoin('users', 'users.id', 'studentId')
        .select(['parentId', 'users.id', 'users.name'])
        .where('status', '=', 'approved')
        .where('studentId', 'in', studying)
        .execute();
      for (const { parentId, ...person } of links) notify(tx, [parentId], { type: 'weekly', person, ending });
    });
  },
};
