import { AUDIT_TOPIC_OF, type AuditFacts } from '@online-classes/contract';
import { sql } from 'kysely';
import type { Tx } from './transaction';

/** A user's id, both ends of a parent link, or an address that has no account yet. */
type Subject = string | { parentId: string; studentId: string } | { email: string };

function columnsOf(subject: Subject) {
  if (typeof subject === 'string') return { person: subject };
  return 'email' in subject ? subject : { person: subject.parentId, child: subject.studentId };
}

type Acting = Tx & { user?: { id: string } };

/** Records changes within their transaction, as the caller's doing. */
export async function auditEach(
  { db, now, user }: Acting,
  changes: { facts: AuditFacts; subject?: Subject }[],
) {
  if (changes.length === 0) return;
  const rows = changes.map(({ facts, subject }) => ({
    topic: AUDIT_TOPIC_OF[facts.type],
    facts,
    ...(subject && columnsOf(subject)),
  }));
  await sql`
    insert into audit_entries (at, actor_id, topic, facts, subject_id, child_id, email)
    select ${now}, ${user?.id ?? null}, *
    from jsonb_to_recordset(${JSON.stringify(rows)}) as entry(topic text, facts jsonb, person uuid, child uuid, email text)
  `.execute(db);
}

/** The same facts about each subject or, with no list, about nobody. */
export const audit = (tx: Acting, facts: AuditFacts, subjects?: Subject[]) =>
  auditEach(tx, subjects?.map((subject) => ({ facts, subject })) ?? [{ facts }]);
