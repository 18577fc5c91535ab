import {
  type Analysis,
  isPartlyRight,
  isRight,
  type KeyedQuestion,
  latestAnswers,
  optionsIn,
  questionsOf,
  type ScoreTally,
  spellResponse,
  type StudentResponse,
  summarise,
} from '@online-classes/contract';
import { countBy, maxBy, range, round, sumBy } from 'es-toolkit';
import type { Context } from '../../core/context';
import { withAnswers } from './answers';
import { paperOf } from './paper';
import { tallyOf } from './standing';

const BANDS = 10;
/** The usual upper group of item analysis. */
const STRONGEST_SHARE = 0.27;
const STRONGEST_AT_LEAST = 3;

function spreadOf(tally: ScoreTally, maxScore: number) {
  const edge = (band: number) => round((maxScore * band) / BANDS, 3);
  return range(BANDS).map((band) => {
    const [from, to] = [edge(band), edge(band + 1)];
    const within = tally.filter(({ score }) => score >= from && (score < to || band === BANDS - 1));
    return { from, to, students: sumBy(within, ({ students }) => students) };
  });
}

/** A hard question scatters the strongest students over its options. A wrong key gathers them on one. */
function doubtAbout(question: KeyedQuestion, ofStrongest: StudentResponse[]) {
  const against = ofStrongest.filter(
    (response) => !isRight(question, response) && !isPartlyRight(question, response),
  );
  const [answer = '', gaveIt = 0] =
    maxBy(Object.entries(countBy(against, spellResponse)), ([, count]) => count) ?? [];
  const most = gaveIt > 1 && gaveIt > ofStrongest.length / 2;
  return most && !question.ruling ? { answer, gaveIt, of: ofStrongest.length } : null;
}

async function analyseQuestions(ctx: Context, examId: string, revision: number) {
  const bestFirst = await ctx.db
    .selectFrom('attempts')
    .select('id')
    .where('examId', '=', examId)
    .where('score', 'is not', null)
    .orderBy('score', 'desc')
    .orderBy('submittedAt')
    .execute();
  const strongest = new Set(
    bestFirst.slice(0, Math.max(STRONGEST_AT_LEAST, Math.ceil(bestFirst.length * STRONGEST_SHARE))),
  );
  const counts = questionsOf(await paperOf(ctx, { examId, revision })).map((question) => ({
    question,
    optionCounts: question.options.map(() => 0),
    answered: 0,
    correct: 0,
    ofStrongest: [] as StudentResponse[],
  }));

  for await (const [attempt, answers] of withAnswers(ctx.db, bestFirst)) {
    const standing = latestAnswers(answers);
    for (const count of counts) {
      const response = standing.get(count.question.id)?.response;
      if (!response) continue;
      const chosen = optionsIn(response);
      count.optionCounts = count.optionCounts.map((sum, option) => sum + Number(chosen.includes(option)));
      count.answered += 1;
      if (isRight(count.question, response)) count.correct += 1;
      if (strongest.has(attempt)) count.ofStrongest.push(response);
    }
  }
  return counts.map(({ question, ofStrongest, ...count }) => ({
    id: question.id,
    ...count,
    doubt: doubtAbout(question, ofStrongest),
  }));
}

export async function analysisOf(
  ctx: Context,
  { id, revision, maxScore }: { id: string; revision: number; maxScore: number },
): Promise<Analysis> {
  const tally = await tallyOf(ctx.db, id);
  return {
    sat: summarise(tally).sat,
    spread: spreadOf(tally, maxScore),
    questions: await ctx.memo.share(`analysis/${id}/${revision}`, () => analyseQuestions(ctx, id, revision)),
  };
}
