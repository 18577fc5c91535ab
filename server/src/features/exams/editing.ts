import { type ExamDetails, type KeyedSection, picturesOf, Refusal, sumMarks } from '@online-classes/contract';
import { isEqual, omit, xor } from 'es-toolkit';
import { type Selectable, sql } from 'kysely';
import type { Schema } from '../../core/db/schema';
import { found } from '../../core/route';
import { notify, type Tx } from '../../core/transaction';
import { attach } from '../files/attachments';
import { loadPaper, questionsOf, replacePaper } from './paper';
import { scoreAttempts, scoringColumns } from './scoring';

type StoredExam = Selectable<Schema['exams']> & { batchIds: string[] };

export const hasAttempts = async ({ db }: Pick<Tx, 'db'>, examId: string) =>
  (await db.selectFrom('attempts').select('id').where('examId', '=', examId).limit(1).executeTakeFirst()) !==
  undefined;

/** `revision` is 1 for a new test. An id that exists outside the caller's scope then matches nothing. */
export async function storeExam(
  tx: Tx,
  head: { id: string; revision: number; editorId: string },
  { batchIds, sections, ...settings }: ExamDetails,
) {
  const { db } = tx;
  const marks = questionsOf(sections).map((question) => question.marks);
  const row = { ...head, ...settings, questionCount: marks.length, maxScore: sumMarks(marks) };
  await found(
    db
      .insertInto('exams')
      .values(row)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(omit(row, ['id']))
          .where('exams.revision', '=', head.revision - 1),
      )
      .returning('id')
      .executeTakeFirst(),
  );
  await db.deleteFrom('examBatches').where('examId', '=', head.id).execute();
  await db
    .insertInto('examBatches')
    .values(batchIds.map((batchId) => ({ examId: head.id, batchId })))
    .execute();
  await replacePaper(db, head.id, sections);
  const pictureIds = picturesOf(sections).map(({ id }) => id);
  await attach(tx, 'question', head.id, pictureIds);
}

/** Brings running attempts' deadlines in line with a new time at which everyone stops. */
export async function stopEveryoneAt(
  { db, now }: Tx,
  exam: { id: string; durationMin: number },
  stopAt: string,
) {
  const running = db
    .selectFrom('attempts')
    .select('id')
    .where('examId', '=', exam.id)
    .where('state', '=', 'in_progress')
    .where('deadlineAt', '>', now)
    .orderBy('id')
    .forNoKeyUpdate();
  await db
    .updateTable('attempts')
    .set({
      deadlineAt: sql`least(started_at + make_interval(mins => ${exam.durationMin}), greatest(${stopAt}::timestamptz, ${now}))`,
    })
    .where('id', 'in', running)
    .execute();
}

const outline = (sections: KeyedSection[]) => sections.map(({ questions }) => questions.map(({ id }) => id));

const markScheme = (sections: KeyedSection[]) =>
  sections.map(({ marking, questions }) => [marking, questions.map(({ key, marks }) => [key, marks])]);

/** Checks and carries through a correction to a test that someone has started. Call it before storing the correction. */
export async function applyCorrection(tx: Tx, exam: StoredExam, details: ExamDetails) {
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
    await stopEveryoneAt(tx, exam, details.closesAt);
  if (!isEqual(markScheme(details.sections), markScheme(paper))) {
    const finished = attempts.filter(({ state }) => state !== 'in_progress');
    await scoreAttempts(tx, details.sections, finished);
    // Everyone is told, since telling only those whose score moved would hint at the key.
    const studentIds = finished.map(({ studentId }) => studentId);
    notify(tx, studentIds, { type: 'exam', event: 'rescored', examId: exam.id, title: details.title });
  }
}
