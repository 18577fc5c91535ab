import { classes, doubts, timetable } from '@online-classes/contract';
import { sql } from 'kysely';
import { publish, type Tx } from '../../core/transaction';

/** Classes and doubts hold their subject by name, so that it outlasts being dropped from the course. */
export async function renameSubjects(
  tx: Tx,
  courseId: string,
  renames: { from: string; to: string }[],
  memberIds: string[],
) {
  if (renames.length === 0) return;
  for (const table of ['classes', 'doubts'])
    await sql`
      update ${sql.table(table)} set subject = renamed.to
      from jsonb_to_recordset(${JSON.stringify(renames)}) as renamed("from" text, "to" text)
      where subject = renamed.from and batch_id in (select id from batches where course_id = ${courseId})
    `.execute(tx.db);
  for (const topic of [classes, timetable, doubts]) publish(tx, memberIds, topic);
}
