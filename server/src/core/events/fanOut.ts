import { chunk, groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import { type Audience, membersOf } from '../access';
import { newContext } from '../context';
import { enqueue, type Job } from '../jobs';
import { spreadAsFor, transact, type Tx } from '../transaction';

/** A batch with its parents. Telling people locks their event counters, so this bounds how long their own writes wait. */
export const PEOPLE_AT_A_TIME = 300;

/**
 * News that can concern a whole institute. Few people are told within the change's transaction. More are told by a job
 * that joins it, a part at a time and each once, however often the job runs. List it among the feature's `jobs`.
 */
export function fanOut<Who extends Audience, News>(
  name: string,
  audiences: Who[],
  tell: (tx: Tx, people: Record<Who, string[]>, news: News, batchIds: string[]) => unknown,
) {
  const byAudience = (members: { id: string; who: Who }[]) =>
    Object.fromEntries(
      audiences.map((who) => [who, members.filter((member) => member.who === who).map(({ id }) => id)]),
    ) as Record<Who, string[]>;

  const job: Job<{ id: string; batchIds: string[]; news: News }> = {
    name,
    async run(ctx, { id, batchIds, news }) {
      const members = groupBy(await membersOf(ctx.db, audiences, batchIds).execute(), (member) => member.id);
      const userIds = Object.keys(members).sort();
      for (const part of chunk(userIds, PEOPLE_AT_A_TIME)) {
        await transact(newContext(ctx), async (tx) => {
          const progress = await tx.db
            .selectFrom('fanOuts')
            .select('toldUpTo')
            .where('id', '=', id)
            .forUpdate()
            .executeTakeFirst();
          const untold = part.filter((userId) => progress && userId > progress.toldUpTo);
          if (untold.length === 0) return;
          await tx.db
            .updateTable('fanOuts')
            .set({ toldUpTo: untold.at(-1) })
            .where('id', '=', id)
            .execute();
          spreadAsFor(tx, userIds.length);
          await tell(tx, byAudience(untold.flatMap((userId) => members[userId] ?? [])), news, batchIds);
        });
      }
      await ctx.db.deleteFrom('fanOuts').where('id', '=', id).execute();
    },
  };

  async function send(tx: Tx, batchIds: string[], news: News) {
    const first = await membersOf(tx.db, audiences, batchIds)
      .limit(sql.lit(PEOPLE_AT_A_TIME + 1))
      .execute();
    if (first.length <= PEOPLE_AT_A_TIME) {
      await tell(tx, byAudience(first), news, batchIds);
    } else {
      const { id } = await tx.db
        .insertInto('fanOuts')
        .defaultValues()
        .returning('id')
        .executeTakeFirstOrThrow();
      // The lane keeps news of one kind in order, and leaves the other workers free.
      await enqueue(tx, job, { id, batchIds, news }, { lane: name });
    }
  }

  return { ...job, send };
}
