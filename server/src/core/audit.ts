import { AUDIT_TOPIC_OF, type AuditFacts } from '@online-classes/contract';
import { sql } from 'kysely';
import type { Tx } from './transaction';

/** A user's id, both ends of a parent link, or an address that has no account yet. */
type Subject = string | { parentId: string; studentId: string } | { email: string };

function columnsOf(subject: Subject) {
  if (typeof subject === 'string') return { person: subject };
  return 'email' in subject ? subject : { person: subject.parentId, child: subject.studentId };
}

/** Records a change within its transaction, as the caller's doing: an entry for each subject, or one about nobody. */
export async function audit(
  { db, now, user }: Tx & { user?: { id: string } },
  facts: AuditFacts,
  subjects?: Subject[],
) {
  const rows = subjects?.map(columnsOf) ?? [{}];
  if (rows.length === 0) return;
  await sql`
    insert into audit_entries (at, topic, facts, actor_id, subject_id, child_id, email)
    select ${now}, ${AUDIT_TOPIC_OF[facts.type]}, ${JSON.stringify(facts)}, ${user?.id ?? null}, *
    from jsonb_to_recordset(${JSON.stringify(rows)}) as subject(person uuid, child uuid, email text)
  `.execute(db);
}
