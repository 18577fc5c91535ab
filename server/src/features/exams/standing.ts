import {
  type Outcome,
  percentileIn,
  rankIn,
  type Result,
  type ScoreTally,
  summarise,
} from '@online-classes/contract';
import { memoize } from 'es-toolkit';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../core/db/database';

export type BatchTally = (ScoreTally[number] & { batchId: string })[];

export const tallyOf = (db: Db, examId: string): Promise<BatchTally> =>
  db
    .selectFrom('scoreTallies')
    .select(['batchId', 'score', 'students'])
    .where('examId', '=', examId)
    .where('students', '>', 0)
    .execute();

const ofBatch = (tally: BatchTally, batchId: string) => tally.filter((row) => row.batchId === batchId);

/** Looks up both ranks of a score. Each is worked out once, however many students share it. */
export function ranksIn(tally: BatchTally) {
  const overall = memoize((score: number) => rankIn(tally, score));
  const inBatch = memoize((batchId: string) => {
    const own = ofBatch(tally, batchId);
    return memoize((score: number) => rankIn(own, score));
  });
  return (batchId: string, score: number) => ({ rank: inBatch(batchId)(score), overallRank: overall(score) });
}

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
  const all = await tallyOf(db, attempt.examId);
  const batch = ofBatch(all, attempt.batchId);
  const placeIn = (tally: ScoreTally) => ({
    rank: rankIn(tally, attempt.score),
    outOf: summarise(tally).sat,
  });
  const group = await groupOf(db, attempt);
  const peers = group?.tally ?? batch;
  return {
    ...attempt,
    ...placeIn(batch),
    overall: all.length > batch.length ? placeIn(all) : null,
    comparison: {
      groupName: group?.name ?? null,
      ...summarise(peers),
      percentile: percentileIn(peers, attempt.score),
    },
  };
}
