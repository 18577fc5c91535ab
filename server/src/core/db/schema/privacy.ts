import type { AuditFacts, AuditTopic } from '@online-classes/contract';
import type { GeneratedAlways, JSONColumnType } from 'kysely';

export interface PrivacyTables {
  deletionRequests: { userId: string; requestedAt: string; dueAt: string; byOffice: boolean };
  dataCopies: { userId: string; size: number | null; readyAt: string | null };
  auditEntries: {
    id: GeneratedAlways<number>;
    at: string;
    topic: AuditTopic;
    facts: JSONColumnType<AuditFacts>;
    actorId: string | null;
    subjectId: string | null;
    childId: string | null;
    email: string | null;
  };
  installation: { pseudonymKey: Buffer; lastWebhookAt: string | null };
}
