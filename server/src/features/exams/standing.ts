import {
  type Outcome,
  percentileIn,
  rankIn,
  type Result,
  type ScoreTally,
  summarise,
} from '@online-classes/contract';
import { memoize } from 'es-toolkit';
import { type NotNull, type RawBuilder, sql } from 'kysely';
import type { Db } from '../../core/db/database';

export type BatchTally = (ScoreTally[number] & { batchId: string })[];

export const tallyOf = (db: Db, examId: string): Promise<BatchTally> =>
  db
    .selectFrom('scoreTallies')
    .select(['batchId', 'score', 'students'])
    .where('examId', '=', examId)
    .where('batchId', 'is not', null)
    .where('students', '>', 0)
    .$narrowType<{ batchId: NotNull }>()
    .execute();

/** Looks up both ranks of a score. Each is worked out once, however many students share it. */
export function ranksIn(tally: BatchTally) {
  const overall = memoize((score: number) => rankIn(tally, score));
  const inBatch = memoize((batchId: string) => {
    const own = tally.filter((row) => row.batchId === batchId);
    return memoize((score: number) => rankIn(own, score));
  });
  return (batchId: string, score: number) => ({ rank: inBatch(batchId)(score), overallRank: overall(score) });
}

interface ScoredAttempt extends Outcome {
  examId: string;
  batchId: string;
  studentId: string;
}

interface Standing {
  batch: ScoreTally;
  /** Folded into those above the student and the rest, which is all that a rank needs. */
  overall: ScoreTally;
  /** The group of the student's latest enrolment in the batch. */
  peers: { name: string; tally: ScoreTally } | null;
}

const asTally = (rows: RawBuilder<unknown>) =>
  sql`(select coalesce(json_agg(tally), '[]') from (${rows}) as tally(score, students))`;

/** One statement, since everyone who sat a test asks at once. */
async function standingOf(db: Db, { examId, batchId, studentId, score }: ScoredAttempt) {
  const tallies = sql`score_tallies where exam_id = ${examId} and students > 0`;
  const inBatch = sql`select score, students from ${tallies} and batch_id = ${batchId}`;
  const inAll = sql`select max(score), sum(students) from ${tallies} and batch_id is null group by score > ${score}`;
  const inGroup = sql`
    select score, count(*) from attempts
    where exam_id = ${examId} and score is not null
      and student_id = any(array(select student_id from enrolments where group_id = groups.id))
    group by score`;
  const peers = sql`(
    select json_build_object('name', name, 'tally', ${asTally(inGroup)}) from groups where id = (
      select group_id from enrolments where student_id = ${studentId} and batch_id = ${batchId}
      order by ended_at desc limit 1
    )
  )`;
  return db
    .selectNoFrom([asTally(inBatch).as('batch'), asTally(inAll).as('overall'), peers.as('peers')])
    .$castTo<Standing>()
    .executeTakeFirstOrThrow();
}

export async function figuresOf(db: Db, attempt: ScoredAttempt): Promise<Result['figures']> {
  const { batch, overall, peers } = await standingOf(db, attempt);
  const placeIn = (tally: ScoreTally) => ({
    rank: rankIn(tally, attempt.score),
    outOf: summarise(tally).sat,
  });
  const [inBatch, inAll] = [placeIn(batch), placeIn(overall)];
  const compared = peers?.tally ?? batch;
  return {
    ...attempt,
    ...inBatch,
    overall: inAll.outOf > inBatch.outOf ? inAll : null,
    comparison: {
      groupName: peers?.name ?? null,
      ...summarise(compared),
      percentile: percentileIn(compared, attempt.score),
    },
  };
}
