import type { Answer, AnswerDelivery } from '@online-classes/contract';
import { noop } from 'es-toolkit';
import { sql } from 'kysely';
import type { Caller } from '../../core/context';
import type { Db } from '../../core/db/database';

interface Save {
  deviceId: string;
  answers: (Partial<Answer> & { seconds?: number })[];
  attemptId: string;
  studentId: string;
  now: string;
}

export interface SaveOutcome {
  open: boolean;
  valid: boolean;
}

/**
 * Checks and writes in one statement. Under the attempt's lock, which submit and auto-submit take too, a save
 * either lands before scoring reads the answers or finds the attempt closed. There is no outcome for an attempt
 * that is someone else's, or that the device has not opened.
 */
async function write(db: Db, saves: Save[], ifLocked: 'wait' | 'skip') {
  const { rows } = await sql<SaveOutcome & { position: number }>`
    with checked as (
      select save.*, attempt.open, not exists (
        select from jsonb_to_recordset(save.answers) as answer("questionId" uuid)
        where (select true from questions where exam_id = attempt.exam_id and id = "questionId") is null
      ) as valid
      from rows from (
        jsonb_to_recordset(${JSON.stringify(saves)})
          as ("attemptId" uuid, "studentId" uuid, "deviceId" uuid, now timestamptz, answers jsonb)
      ) with ordinality as save(attempt_id, student_id, device_id, now, answers, position),
      lateral (
        select exam_id, state = 'in_progress' and deadline_at > save.now as open from attempts
        where id = save.attempt_id and student_id = save.student_id and save.device_id = any(device_ids)
        for no key update ${sql.raw(ifLocked === 'skip' ? 'skip locked' : '')}
      ) as attempt
    ),
    saved as (
      insert into answers as old (attempt_id, question_id, device_id, response, counter, stamped_at, seconds)
      select distinct on (1, 2, 3)
        attempt_id, "questionId", device_id, response, counter, least("stampedAt", now), coalesce(seconds, 0)
      from checked, jsonb_to_recordset(checked.answers)
        as answer("questionId" uuid, response jsonb, counter int, "stampedAt" timestamptz, seconds int)
      where valid and (open or counter = 0)
      order by 1, 2, 3, counter desc
      on conflict (attempt_id, question_id, device_id) do update set
        response = case when excluded.counter > old.counter then excluded.response else old.response end,
        stamped_at = case when excluded.counter > old.counter then excluded.stamped_at else old.stamped_at end,
        counter = greatest(excluded.counter, old.counter),
        seconds = greatest(excluded.seconds, old.seconds)
    )
    select position, open, valid from checked
  `.execute(db);
  const outcomes: (SaveOutcome | undefined)[] = [];
  for (const row of rows) outcomes[row.position - 1] = row;
  return outcomes;
}

/** A time goes on its question's answer, or with counter 0 where there is none. Such a row counts for no marks. */
function withTimes({ answers, times }: AnswerDelivery) {
  if (!times) return answers;
  const secondsOn = new Map(times.map(({ questionId, seconds }) => [questionId, seconds]));
  return [
    ...answers.map((answer) => ({ ...answer, seconds: secondsOn.get(answer.questionId) })),
    ...times.map((time) => ({ ...time, counter: 0 })),
  ];
}

const saveOf = ({ user, now }: Caller, attemptId: string, delivery: AnswerDelivery): Save => ({
  attemptId,
  studentId: user.id,
  now,
  deviceId: delivery.deviceId,
  answers: withTimes(delivery),
});

export const saveAlone = async (ctx: Caller, attemptId: string, delivery: AnswerDelivery) =>
  (await write(ctx.db, [saveOf(ctx, attemptId, delivery)], 'wait'))[0];

/**
 * The hottest path: saves that arrive together share one statement and one commit, and none is confirmed before
 * that commit. Any that the shared statement did not settle goes again alone, so no save holds up or fails another.
 */
export async function saveWithOthers(ctx: Caller, attemptId: string, delivery: AnswerDelivery) {
  const outcome = await ctx.memo
    .batch('exams/save', saveOf(ctx, attemptId, delivery), (saves) => write(ctx.db, saves, 'skip'))
    .catch(noop);
  return outcome ?? saveAlone(ctx, attemptId, delivery);
}
