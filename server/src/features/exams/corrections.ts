import {
  correctionsBetween,
  type ExamDetails,
  type KeyedSection,
  Refusal,
  type RescorePreview,
  scorePaper,
} from '@online-classes/contract';
import { isEqual, uniq, xor } from 'es-toolkit';
import type { NotNull, Selectable } from 'kysely';
import { audit } from '../../core/audit';
import type { Db } from '../../core/db/database';
import type { Schema } from '../../core/db/schema';
import { notify, type Tx } from '../../core/transaction';
import { withAnswers } from './answers';
import { resetDeadlines } from './deadlines';
import { loadPaper } from './paper';
import { scoreAttempts, scoringColumns } from './scoring';
import { type BatchTally, ranksIn } from './standing';
import { publishScores } from './telling';

type StoredExam = Selectable<Schema['exams']> & { batchIds: string[] };

const MOVES_SHOWN = 500;

/** What the stored answers depend on. */
const outline = (sections: KeyedSection[]) =>
  sections.map(({ questions }) => questions.map(({ id, kind, options }) => [id, kind, options.length]));

/** Checks and carries through a correction to a test that someone has started. Call it before storing the correction. */
export async function applyCorrection(tx: Tx, exam: StoredExam, details: ExamDetails, reason: string) {
  const paper = await loadPaper(tx.db, exam.id);
  const sameTerms =
    details.published &&
    details.opensAt === exam.opensAt &&
    details.durationMin === exam.durationMin &&
    details.stopsAtClose === exam.stopsAtClose &&
    xor(details.batchIds, exam.batchIds).length === 0 &&
    isEqual(outline(details.sections), outline(paper));
  if (!sameTerms) throw new Refusal('exam_has_attempts');

  // Running attempts are locked too, so that none is submitted under the old key after this has looked.
  const attempts = await tx.db
    .selectFrom('attempts')
    .select(scoringColumns)
    .where('examId', '=', exam.id)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (exam.stopsAtClose && details.closesAt !== exam.closesAt)
    await resetDeadlines(tx, { ...details, id: exam.id });

  const rescoring = { corrections: correctionsBetween(paper, details.sections), reason };
  if (rescoring.corrections.length === 0) return;
  const finished = attempts.filter(({ state }) => state !== 'in_progress');
  await scoreAttempts(tx, details.sections, finished);
  await tx.db
    .updateTable('exams')
    .set({ rescorings: JSON.stringify([...exam.rescorings, rescoring]) })
    .where('id', '=', exam.id)
    .execute();
  const questions = uniq(rescoring.corrections.flatMap(({ number }) => number ?? []));
  await audit(tx, { type: 'exam', event: 'key_changed', title: details.title, questions });
  await publishScores(tx, exam.batchIds);
  // Everyone is told, since telling only those whose score moved would hint at the key.
  notify(
    tx,
    finished.map(({ studentId }) => studentId),
    {
      type: 'exam',
      event: 'rescored',
      examId: exam.id,
      title: details.title,
      // A push message has little room, and Result lists them all.
      ...(exam.released && { rescoring: { reason, corrections: rescoring.corrections.slice(0, 5) } }),
    },
  );
}

function tallied(scores: { batchId: string; score: number }[]) {
  const rows = new Map<string, BatchTally[number]>();
  for (const { batchId, score } of scores) {
    const key = `${batchId}/${score}`;
    rows.set(key, { batchId, score, students: (rows.get(key)?.students ?? 0) + 1 });
  }
  return [...rows.values()];
}

export async function previewRescore(
  db: Db,
  examId: string,
  sections: KeyedSection[],
): Promise<RescorePreview> {
  const attempts = await db
    .selectFrom('attempts')
    .innerJoin('users', 'users.id', 'attempts.studentId')
    .select(['attempts.id', 'studentId', 'name', 'batchId', 'score'])
    .where('examId', '=', examId)
    .where('score', 'is not', null)
    .$narrowType<{ score: NotNull }>()
    .orderBy('submittedAt')
    .execute();
  const rescored = [];
  for await (const [attempt, answers] of withAnswers(db, attempts))
    rescored.push({ ...attempt, previous: attempt.score, score: scorePaper(sections, answers).score });

  const [oldRanks, newRanks] = [ranksIn(tallied(attempts)), ranksIn(tallied(rescored))];
  const moves = rescored
    .map(({ studentId, name, batchId, previous, score }) => ({
      id: studentId,
      name,
      before: { score: previous, ...oldRanks(batchId, previous) },
      after: { score, ...newRanks(batchId, score) },
    }))
    .filter(({ before, after }) => !isEqual(before, after))
    .sort((one, other) => other.after.score - one.after.score);
  return {
    sat: attempts.length,
    scoresChanged: moves.filter(({ before, after }) => before.score !== after.score).length,
    ranksChanged: moves.filter(
      ({ before, after }) => before.rank !== after.rank || before.overallRank !== after.overallRank,
    ).length,
    moves: moves.slice(0, MOVES_SHOWN),
  };
}
