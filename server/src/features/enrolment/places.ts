import { EVERYTHING } from '@online-classes/contract';
import { sql } from 'kysely';
import { audience } from '../../core/access';
import { audit } from '../../core/audit';
import { isAnyOf } from '../../core/db/expressions';
import { notify, publish, type Tx } from '../../core/transaction';
import { issueBatchPlans } from '../fees/issuing';

interface Batch {
  id: string;
  name: string;
}

async function tell(tx: Tx, batch: Batch, studentIds: string[], event: 'enrolled' | 'left') {
  if (studentIds.length === 0) return;
  const links = await tx.db
    .selectFrom('parentLinks')
    .select('parentId')
    .where(isAnyOf('studentId', studentIds))
    .where('status', '=', 'approved')
    .execute();
  await audit(tx, { type: 'enrolment', event, title: batch.name }, studentIds);
  notify(tx, studentIds, { type: 'batch', event, batchId: batch.id, title: batch.name });
  publish(tx, [...studentIds, ...links.map(({ parentId }) => parentId)], EVERYTHING);
  publish(tx, await audience(tx, 'staff', [batch.id]), EVERYTHING);
}

/** Enrols and invoices those of these people who are students and not in the batch yet. */
export async function enrolStudents(tx: Tx, batch: Batch, userIds: string[]) {
  const { rows } = await sql<{ studentId: string }>`
    insert into enrolments (batch_id, student_id, started_at)
    select ${batch.id}, id, ${tx.now} from users where ${isAnyOf('id', userIds)} and role = 'student' order by id
    on conflict do nothing returning student_id
  `.execute(tx.db);
  const added = rows.map(({ studentId }) => studentId);
  await issueBatchPlans(tx, batch.id, added);
  await tell(tx, batch, added, 'enrolled');
}

export async function endEnrolments(tx: Tx, batch: Batch, studentIds: string[]) {
  const ended = await tx.db
    .updateTable('enrolments')
    .set({ endedAt: tx.now })
    .where('batchId', '=', batch.id)
    .where(isAnyOf('studentId', studentIds))
    .where('endedAt', 'is', null)
    .returning('studentId')
    .execute();
  await tell(
    tx,
    batch,
    ended.map(({ studentId }) => studentId),
    'left',
  );
}
