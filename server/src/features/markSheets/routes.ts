import { markSheets, Refusal } from '@online-classes/contract';
import { xor } from 'es-toolkit';
import { sql } from 'kysely';
import { auditEach } from '../../core/audit';
import type { Caller } from '../../core/context';
import type { Db } from '../../core/db/database';
import { alphabetical, isAnyOf } from '../../core/db/expressions';
import type { Feature } from '../../core/feature';
import { bareRoute, found, route } from '../../core/route';
import { notify, type Tx } from '../../core/transaction';
import { activeTaughtBatches, hasAttempts, setBatches } from '../exams/editing';
import { managedExam } from '../exams/scopes';
import { scoringColumns, writeScores } from '../exams/scoring';
import { tallyOf } from '../exams/standing';
import { publishScores, tellOfRelease } from '../exams/telling';
import { readImport } from '../files/imports';
import { readMarks } from './reading';

interface Sheet {
  id: string;
  batchIds: string[];
  opensAt: string;
}

const sheetOf = (ctx: Caller, { params }: { params: { id: string } }) =>
  managedExam(ctx, params.id).where('onPaper', 'is', true);

/** It includes those enrolled since the test, because an institute that is new here enters its earlier tests. */
const studentsOf = (db: Db, sheet: Sheet) =>
  db
    .selectFrom('enrolments')
    .innerJoin('users', 'users.id', 'enrolments.studentId')
    .leftJoin('attempts', (join) =>
      join.onRef('attempts.studentId', '=', 'users.id').on('examId', '=', sheet.id),
    )
    .select(['users.id', 'name', 'rollNumber', 'enrolmentCode', 'score'])
    .select(sql<string>`(array_agg(enrolments.batch_id order by enrolments.started_at))[1]`.as('batchId'))
    .where(isAnyOf('enrolments.batchId', sheet.batchIds))
    .where((eb) => eb('endedAt', 'is', null).or('endedAt', '>', sheet.opensAt).or('score', 'is not', null))
    .groupBy(['users.id', 'score'])
    .orderBy(sql`length(roll_number), roll_number`)
    .orderBy(alphabetical('name'))
    .execute();

/** A mark is an attempt with no answers, so ranks and Performance need to know nothing of paper. */
async function storeMarks(
  tx: Tx,
  sheet: Sheet,
  marks: { id: string; batchId: string; score: number | null }[],
) {
  await sql`
    insert into attempts (exam_id, student_id, batch_id, device_ids, started_at, deadline_at)
    select ${sheet.id}, id, "batchId", '{}', ${sheet.opensAt}, ${sheet.opensAt}
    from jsonb_to_recordset(${JSON.stringify(marks)}) as mark(id uuid, "batchId" uuid)
    on conflict do nothing
  `.execute(tx.db);
  const scores = new Map(marks.map(({ id, score }) => [id, score]));
  const attempts = await tx.db
    .selectFrom('attempts')
    .select(scoringColumns)
    .where('examId', '=', sheet.id)
    .where(isAnyOf('studentId', [...scores.keys()]))
    .execute();
  const scored = attempts.map((attempt) => ({
    ...attempt,
    ...{
      state: 'submitted' as const,
      submittedAt: sheet.opensAt,
      correct: 0,
      partial: 0,
      wrong: 0,
      unanswered: 0,
    },
    previous: attempt.score,
    score: scores.get(attempt.studentId) ?? null,
  }));
  const absentIds = scored.filter(({ score }) => score === null).map(({ id }) => id);
  await tx.db.deleteFrom('attempts').where(isAnyOf('id', absentIds)).execute();
  await writeScores(tx, scored);
}

export const markSheetsFeature: Feature = {
  routes: [
    route(markSheets.save, {
      async authorize(ctx, input) {
        await activeTaughtBatches(ctx, input.body.batchIds);
        return { before: await sheetOf(ctx, input).forNoKeyUpdate().executeTakeFirst() };
      },
      async handle(tx, { before }, { params: { id }, body: { heldAt, batchIds, ...details } }) {
        const { db } = tx;
        if (heldAt > tx.now) throw new Refusal('held_in_future');
        const row = { ...details, opensAt: heldAt, closesAt: heldAt };
        if (before) {
          if (xor(batchIds, before.batchIds).length > 0 && (await hasAttempts(tx, id)))
            throw new Refusal('exam_has_attempts');
          if ((await tallyOf(db, id)).some(({ score }) => score > details.maxScore))
            throw new Refusal('marks_above_maximum');
          await db.updateTable('exams').set(row).where('id', '=', id).execute();
        } else {
          const fixed = {
            durationMin: 0,
            questionCount: 0,
            stopsAtClose: false,
            holdsScores: false,
            revision: 1,
            editorId: id,
          };
          await found(
            db
              .insertInto('exams')
              .values({ id, ...row, ...fixed, onPaper: true, published: false })
              .onConflict((conflict) => conflict.doNothing())
              .returning('id')
              .executeTakeFirst(),
          );
        }
        await setBatches(db, id, batchIds);
        await publishScores(tx, batchIds);
      },
    }),

    route(markSheets.get, {
      authorize: (ctx, input) => sheetOf(ctx, input).executeTakeFirst(),
      handle: async ({ db }, sheet) => ({
        details: { ...sheet, heldAt: sheet.opensAt },
        students: await studentsOf(db, sheet),
      }),
    }),

    route(markSheets.enter, {
      authorize: (ctx, input) => sheetOf(ctx, input).forNoKeyUpdate().executeTakeFirst(),
      async handle(tx, sheet, { body }) {
        const entered = new Map(body.entries.map(({ studentId, score }) => [studentId, score]));
        const named = (await studentsOf(tx.db, sheet)).filter(({ id }) => entered.has(id));
        if (named.length < entered.size) throw new Refusal('not_in_batch');
        if (body.entries.some(({ score }) => (score ?? 0) > sheet.maxScore))
          throw new Refusal('marks_above_maximum');
        const changed = named
          .filter(({ id, score }) => entered.get(id) !== score)
          .map(({ id, batchId, score: from }) => ({ id, batchId, from, score: entered.get(id) ?? null }));
        if (changed.length === 0) return;

        await storeMarks(tx, sheet, changed);
        await auditEach(
          tx,
          changed.map(({ id, from, score }) => ({
            facts: { type: 'grade', title: sheet.title, from, to: score },
            subject: id,
          })),
        );
        if (sheet.released) {
          await publishScores(tx, sheet.batchIds);
          notify(
            tx,
            changed.map(({ id }) => id),
            { type: 'exam', event: 'rescored', examId: sheet.id, title: sheet.title },
          );
        } else {
          await tx.db
            .updateTable('exams')
            .set({ published: true, released: true })
            .where('id', '=', sheet.id)
            .execute();
          await tellOfRelease(tx, sheet);
        }
      },
    }),

    bareRoute(markSheets.read, {
      authorize: (ctx, input) => sheetOf(ctx, input).executeTakeFirst(),
      async handle(ctx, sheet, { body }) {
        const { bytes } = await readImport(ctx, body.fileId);
        return readMarks(bytes, await studentsOf(ctx.db, sheet), sheet.maxScore);
      },
    }),
  ],
};
