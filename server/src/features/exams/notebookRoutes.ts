import { exams, isRight, markPaper, needsPractice, questionsOf } from '@online-classes/contract';
import type { Caller } from '../../core/context';
import type { Db } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';
import { paginate } from '../../core/db/paging';
import { found, route } from '../../core/route';
import { countedAnswers } from './answers';
import { paperOf } from './paper';
import { disclosed, visibleAttempts } from './scopes';

// The notebook is worked out from the attempts on each read, so a corrected key corrects it too.

export async function masteredIn(db: Db, attemptIds: string[]) {
  const rows = await db
    .selectFrom('masteredQuestions')
    .selectAll()
    .where(isAnyOf('attemptId', attemptIds))
    .execute();
  const mastered = new Set(rows.map(({ attemptId, questionId }) => attemptId + questionId));
  return (attemptId: string, questionId: string) => mastered.has(attemptId + questionId);
}

const reviewable = (ctx: Caller) =>
  visibleAttempts(ctx)
    .select(['attempts.id', 'examId', 'revision', 'title', 'startedAt'])
    .where(disclosed.key)
    .where('onPaper', 'is', false);

export const notebookRoutes = [
  route(exams.notebook, {
    authorize: reviewable,
    async handle(ctx, attempts, { query }) {
      const page = await paginate(attempts, query, ['startedAt', 'attempts.id'], 'desc');
      const ids = page.items.map(({ id }) => id);
      const [answersOf, isMastered] = [await countedAnswers(ctx.db, ids), await masteredIn(ctx.db, ids)];
      const items = [];
      for (const attempt of page.items) {
        const missed = markPaper(await paperOf(ctx, attempt), answersOf(attempt.id)).filter(needsPractice);
        const mastered = missed.filter(({ question }) => isMastered(attempt.id, question.id)).length;
        items.push({ ...attempt, mastered, left: missed.length - mastered });
      }
      return { ...page, items };
    },
  }),

  route(exams.practise, {
    authorize: (ctx, { params }) => reviewable(ctx).where('attempts.id', '=', params.id).executeTakeFirst(),
    async handle(tx, attempt, { body: { questionId, response } }) {
      const question = await found(
        questionsOf(await paperOf(tx, attempt)).find(({ id }) => id === questionId),
      );
      const right = isRight(question, response);
      if (right)
        await tx.db
          .insertInto('masteredQuestions')
          .values({ attemptId: attempt.id, questionId })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      return { right };
    },
  }),
];
