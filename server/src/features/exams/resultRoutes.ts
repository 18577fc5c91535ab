import { exams, markPaper, Outcome, Refusal, type Result } from '@online-classes/contract';
import { sql } from 'kysely';
import type { Caller } from '../../core/context';
import { route } from '../../core/route';
import { countedAnswers, secondsSpent } from './answers';
import { formulasOf } from './formulas';
import { masteredIn } from './notebookRoutes';
import { paperOf } from './paper';
import { disclosed, visibleAttempts } from './scopes';
import { autoSubmitOverdue } from './scoring';
import { figuresOf } from './standing';

const questionsIn = (answers: string) =>
  `(select count(distinct answer->>'questionId') from jsonb_array_elements(${answers}) as answer)`;

const lateDeliveries = sql.raw<Result['lateDeliveries']>(`array(
  select json_build_object('id', id, 'status', status, 'inTime', ${questionsIn('in_time')}, 'tooLate', ${questionsIn('too_late')})
  from late_deliveries where attempt_id = attempts.id order by received_at
)`);

async function settledAttempt(ctx: Caller, { params }: { params: { id: string } }) {
  await autoSubmitOverdue(ctx);
  return visibleAttempts(ctx)
    .selectAll('attempts')
    .select([
      'exams.revision',
      'exams.title',
      'exams.pdfId',
      disclosed.score.as('showsScore'),
      disclosed.key.as('showsKey'),
      lateDeliveries.as('lateDeliveries'),
    ])
    .where('attempts.id', '=', params.id)
    .executeTakeFirst();
}

export const resultRoutes = [
  route(exams.result, {
    authorize: settledAttempt,
    async handle({ db }, attempt) {
      const { state, submittedAt } = attempt;
      if (!submittedAt) throw new Refusal('attempt_in_progress');
      return {
        state,
        submittedAt,
        figures: attempt.showsScore ? await figuresOf(db, { ...attempt, ...Outcome.parse(attempt) }) : null,
        lateDeliveries: state === 'auto_submitted' ? attempt.lateDeliveries : [],
      };
    },
  }),

  route(exams.review, {
    authorize: settledAttempt,
    async handle(ctx, attempt) {
      if (!attempt.showsKey) throw new Refusal('results_not_released');
      const answersOf = await countedAnswers(ctx.db, [attempt.id]);
      const marked = markPaper(await paperOf(ctx, attempt), answersOf(attempt.id));
      const seconds = await secondsSpent(ctx.db, attempt.id);
      const mastered = await masteredIn(ctx.db, [attempt.id]);
      return {
        title: attempt.title,
        pdfId: attempt.pdfId,
        formulas: await formulasOf(ctx, { id: attempt.examId, revision: attempt.revision }),
        questions: marked.map(({ question, ...marking }) => ({
          ...question,
          ...marking,
          seconds: seconds.get(question.id) ?? 0,
          mastered: mastered(attempt.id, question.id),
        })),
      };
    },
  }),
];
