import { DAY, MINUTE, plus, type SlippingStudent } from '@online-classes/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { countsForStudent, isMissing } from '../assignments/missingWork';
import { heldDuringEnrolment, isLiveAttendanceOf, wasPresent } from '../classes/attendance';
import { disclosed } from '../exams/scopes';

const ABSENCES = { days: 14, atLeast: 3, share: 0.4 };
const FALL = { days: 90, points: 15, testsBefore: 3 };
const MISSING = { days: 30, atLeast: 2 };
const WORKED_OUT_EVERY_MS = 10 * MINUTE;

type Reasons = Omit<SlippingStudent, 'name' | 'phone'>;

async function findSlipping({ db, now }: Context) {
  const since = (days: number) => plus(now, -days * DAY);
  const { rows } = await sql<Reasons>`
    with studying as (
      select enrolments.* from enrolments join batches on batches.id = batch_id where ended_at is null and not archived
    ), register as materialized (
      select enrolments.student_id, ${wasPresent(now)} as present
      from classes join studying as enrolments on ${heldDuringEnrolment} left join attendance on ${isLiveAttendanceOf()}
      where classes.status in ('ended', 'recorded') and classes.start_at > ${since(ABSENCES.days)}
    ), absent as (
      select student_id, json_build_object('missed', count(*) filter (where not present), 'held', count(*)) as absences
      from register group by 1
      having count(*) filter (where not present) >= greatest(${ABSENCES.atLeast}::int, ${ABSENCES.share}::numeric * count(*))
    ), scores as (
      select student_id, 100 * score / max_score as percent, row_number() over (partition by student_id order by exams.opens_at desc) as ago
      from attempts join exams on exams.id = exam_id
      where score is not null and ${disclosed.score} and exams.opens_at > ${since(FALL.days)} and student_id in (select student_id from studying)
    ), falling as (
      select student_id, json_build_object('before', round(before), 'latest', round(latest)) as fall
      from (
        select student_id, avg(percent) filter (where ago > 1) as before, avg(percent) filter (where ago = 1) as latest
        from scores where ago <= ${FALL.testsBefore + 1} group by 1 having count(*) > 2
      ) as trend
      where before - latest >= ${FALL.points}
    ), behind as (
      select enrolments.student_id, count(*) as missing_work
      from enrolments join assignments using (batch_id) join batches on batches.id = batch_id
      left join submissions on assignment_id = assignments.id and submissions.student_id = enrolments.student_id
      where assignments.due_at > ${since(MISSING.days)} and ${countsForStudent} and ${isMissing(now)}
      group by 1 having count(*) >= ${MISSING.atLeast}
    )
    select student_id as id, absences, fall, missing_work
    from absent full join falling using (student_id) full join behind using (student_id)
    order by num_nulls(absences, fall, missing_work), student_id
  `.execute(db);
  return rows;
}

/** It reads the whole institute's last weeks, so it is not worked out for every look. Those with most reasons come first. */
export const slippingStudents = (ctx: Context) =>
  ctx.memo.remember(`slipping/${Math.floor(Date.parse(ctx.now) / WORKED_OUT_EVERY_MS)}`, () =>
    findSlipping(ctx),
  );
