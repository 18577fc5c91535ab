import {
  type Outcome,
  percentileIn,
  rankIn,
  type Result,
  type ScoreTally,
  summarise,
} from '@online-classes/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';

export const tallyOf = (db: Db, examId: string, batchIds: string[]): Promise<ScoreTally> =>
  db
    .selectFrom('scoreTallies')
    .select(['score', 'students'])
    .where('examId', '=', examId)
    .where(isAnyOf('batchId', batchIds))
    .where('students', '>', 0)
    .execute();

interface ScoredAttempt extends Outcome {
  examId: string;
  batchId: string;
  studentId: string;
}

/** The group of the student's latest enrolment in the batch, with how its members scored. */
function groupOf(db: Db, { examId, batchId, studentId }: ScoredAttempt) {
  const latestGroup = db
    .selectFrom('enrolments')
    .select('groupId')
    .where((eb) => eb.and({ batchId, studentId }))
    .orderBy('endedAt', 'desc')
    .limit(sql.lit(1));
  const members = db
    .selectFrom('enrolments')
    .select('studentId')
    .where('groupId', '=', sql.ref<string>('groups.id'));
  const tally = db
    .selectFrom('attempts')
    .select((eb) => [eb.ref('score').$notNull().as('score'), eb.fn.countAll<number>().as('students')])
    .where('examId', '=', examId)
    .where('studentId', 'in', members)
    .where('score', 'is not', null)
    .groupBy('score');
  return db
    .selectFrom('groups')
    .select(['name', jsonArrayFrom(tally).as('tally')])
    .where('id', '=', latestGroup)
    .executeTakeFirst();
}

export async function figuresOf(db: Db, attempt: ScoredAttempt): Promise<Result['figures']> {
  const batch = await tallyOf(db, attempt.examId, [attempt.batchId]);
  const group = await groupOf(db, attempt);
  const peers = group?.tally ?? batch;
  return {
    ...attempt,
    rank: rankIn(batch, attempt.score),
    outOf: summarise(batch).sat,
    comparison: {
      groupName: group?.name ?? null,
      ...summarise(peers),
      percentile: percentileIn(peers, attempt.score),
    },
  };
}
