import type { KeyedSection } from '@online-classes/contract';
import { mapKeys, snakeCase } from 'es-toolkit';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../core/context';
import type { Db } from '../../core/db/database';

export const questionColumns = [
  'questions.id',
  'kind',
  'text',
  'pictures',
  'options',
  'key',
  'otherKeys',
  'ruling',
  'marks',
  'solution',
  'solutionPictures',
  'subject',
  'chapter',
  'numberInFile',
] as const;

const UNSET = { pictures: [], solutionPictures: [], otherKeys: [], subject: '', chapter: '' };

export const loadPaper = (db: Db, examId: string): Promise<KeyedSection[]> =>
  db
    .selectFrom('examSections')
    .select((eb) => [
      'id',
      'title',
      'marking',
      jsonArrayFrom(
        eb
          .selectFrom('questions')
          .select(questionColumns)
          .whereRef('questions.examId', '=', 'examSections.examId')
          .whereRef('questions.sectionId', '=', 'examSections.id')
          .orderBy('questions.position'),
      ).as('questions'),
    ])
    .where('examId', '=', examId)
    .orderBy('position')
    .execute();

/** Read once per revision, not once per student. Not for a transaction that is changing the paper. */
export const paperOf = ({ db, memo }: Context, { examId, revision }: { examId: string; revision: number }) =>
  memo.remember(`paper/${examId}/${revision}`, () => loadPaper(db, examId));

/** Call it after locking the attempts to be scored, so that a key corrected meanwhile is seen. */
export async function latestPaper(ctx: Context, examId: string) {
  const { revision } = await ctx.db
    .selectFrom('exams')
    .select('revision')
    .where('id', '=', examId)
    .executeTakeFirstOrThrow();
  return paperOf(ctx, { examId, revision });
}

export async function replacePaper(db: Db, examId: string, sections: KeyedSection[]) {
  const sectionRows = sections.map(({ id, title, marking }, position) => ({
    examId,
    id,
    position,
    title,
    marking: JSON.stringify(marking),
  }));
  const questionRows = sections.flatMap((section) =>
    section.questions.map((question, position) =>
      mapKeys({ ...UNSET, ...question, examId, sectionId: section.id, position }, (_, name) =>
        snakeCase(name),
      ),
    ),
  );
  await db.deleteFrom('examSections').where('examId', '=', examId).execute();
  await db.insertInto('examSections').values(sectionRows).execute();
  await sql`
    insert into questions select * from jsonb_populate_recordset(null::questions, ${JSON.stringify(questionRows)})
  `.execute(db);
}
