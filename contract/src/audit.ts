import * as z from 'zod';
import { feature, Role } from './core/endpoint';
import { Day, Id, Instant, Person } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import { LedgerEntry } from './feeShapes';

const title = z.string();

/** What was done. It holds no name and no free text about a person, so an entry can outlast a deletion. */
export const AuditFacts = z.discriminatedUnion('type', [
  z.object({ type: z.literal('role'), event: z.enum(['given', 'promised', 'withdrawn']), role: Role }),
  z.object({
    type: z.literal('account'),
    event: z.enum(['disabled', 'enabled', 'signed_out', 'code_issued', 'claimed', 'corrected']),
  }),
  z.object({ type: z.literal('enrolment'), event: z.enum(['enrolled', 'left']), title }),
  z.object({ type: z.literal('link'), event: z.enum(['approved', 'rejected', 'revoked']) }),
  z.object({ type: z.literal('grade'), title, from: z.number().nullable(), to: z.number().nullable() }),
  z.object({
    type: z.literal('exam'),
    event: z.enum(['key_changed', 'released', 'late_counted', 'late_refused']),
    title,
    /** The numbers of the corrected questions. */
    questions: z.array(z.int()).optional(),
  }),
  z.object({ type: z.literal('class'), event: z.enum(['not_held', 'held']), title }),
  z.object({
    type: z.literal('ledger'),
    ...LedgerEntry.pick({ kind: true, reverses: true }).shape,
    title,
    amountMinor: z.int(),
  }),
  z.object({ type: z.literal('plan'), title, amountMinor: z.int(), concessionMinor: z.int() }),
  z.object({ type: z.literal('deletion'), event: z.enum(['requested', 'withdrawn', 'done']) }),
  z.object({
    type: z.literal('removal'),
    what: z.enum(['exam', 'assignment', 'chapter', 'material', 'announcement']),
    title,
  }),
]);
export type AuditFacts = z.infer<typeof AuditFacts>;

export const AuditTopic = z.enum(['accounts', 'enrolments', 'links', 'marks', 'money', 'deletions']);
export type AuditTopic = z.infer<typeof AuditTopic>;

export const AUDIT_TOPIC_OF: Record<AuditFacts['type'], AuditTopic> = {
  role: 'accounts',
  account: 'accounts',
  enrolment: 'enrolments',
  link: 'links',
  grade: 'marks',
  exam: 'marks',
  class: 'marks',
  ledger: 'money',
  plan: 'money',
  deletion: 'deletions',
  removal: 'deletions',
};

export const AuditEntry = z.object({
  id: z.string(),
  at: Instant,
  facts: AuditFacts,
  /** Null when it was the server itself, its command line or the payment gateway. */
  actor: Person.nullable(),
  /** Whom it concerns. For a link, the parent and then the child. */
  people: z.array(Person),
  /** The address that a role waits for. */
  email: z.string().nullable(),
});
export type AuditEntry = z.infer<typeof AuditEntry>;

export const audit = feature('audit', {
  list: {
    summary: 'Who changed what, newest first',
    method: 'GET',
    path: '/audit-trail',
    roles: ['admin'],
    query: PageQuery.extend({
      topic: AuditTopic.optional(),
      /** Entries by this person, or about them. */
      personId: Id.optional(),
      upTo: Day.optional(),
    }),
    reply: pageOf(AuditEntry),
  },
});
