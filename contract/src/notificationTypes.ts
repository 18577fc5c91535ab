import * as z from 'zod';
import { AnnouncementType } from './announcements';
import { Id, Instant, Person } from './core/fields';
import { Rescoring } from './examShapes';

/**
 * Facts, not sentences: each device words a notification in its own language.
 * Someone's name goes only in a field `person`, with their id, so that it can be found and removed.
 */
export const NotificationContent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('course'), event: z.enum(['new']), courseId: Id, title: z.string() }),
  z.object({
    type: z.literal('batch'),
    event: z.enum(['enrolled', 'left', 'assigned', 'renamed', 'teachers_changed', 'archived', 'restored']),
    batchId: Id,
    title: z.string(),
  }),
  z.object({ type: z.literal('link'), event: z.enum(['requested', 'approved']), person: Person }),
  // It names nobody, since this parent may know nothing of the child.
  z.object({ type: z.literal('link_ended'), event: z.enum(['rejected', 'revoked']) }),
  z.object({ type: z.literal('child_result'), person: Person, title: z.string() }),
  z.object({ type: z.literal('weekly'), person: Person, ending: z.iso.date() }),
  z.object({
    type: z.literal('holiday'),
    event: z.enum(['declared', 'withdrawn']),
    title: z.string(),
    firstDay: z.iso.date(),
    lastDay: z.iso.date(),
  }),
  z.object({
    type: z.literal('deletion'),
    event: z.enum(['requested', 'recorded']),
    userId: Id,
    person: Person,
  }),
  z.object({ type: z.literal('chat'), threadId: Id, person: Person }),
  z.object({
    type: z.literal('announcement'),
    event: z.enum(['posted', 'corrected']),
    announcementId: Id,
    kind: AnnouncementType,
    title: z.string(),
  }),
  z.object({ type: z.literal('reminder'), classId: Id, title: z.string(), at: Instant, minutes: z.int() }),
  z.object({
    type: z.literal('fee'),
    event: z.enum(['issued', 'due_soon', 'overdue', 'received']),
    /** The child, in a parent's copy. */
    person: Person.optional(),
    invoiceId: Id,
    title: z.string(),
    amountMinor: z.int(),
    dueOn: z.iso.date(),
  }),
  z.object({
    type: z.literal('class'),
    event: z.enum(['scheduled', 'moved', 'cancelled', 'live', 'recorded', 'recording_failed']),
    classId: Id,
    title: z.string(),
    at: Instant,
  }),
  z.object({
    type: z.literal('exam'),
    event: z.enum(['published', 'released', 'rescored', 'late_answers', 'late_counted', 'late_refused']),
    examId: Id,
    title: z.string(),
    /** Why it was scored again, once the results are out. */
    rescoring: Rescoring.optional(),
  }),
  z.object({
    type: z.literal('study'),
    event: z.enum(['added', 'updated']),
    chapterId: Id,
    title: z.string(),
  }),
  z.object({
    type: z.literal('assignment'),
    event: z.enum(['set', 'moved', 'graded', 'returned']),
    assignmentId: Id,
    title: z.string(),
  }),
  z.object({
    type: z.literal('doubt'),
    event: z.enum(['answered', 'followed_up', 'overdue']),
    doubtId: Id,
    subject: z.string(),
  }),
]);
export type NotificationContent = z.infer<typeof NotificationContent>;
export type NotificationType = NotificationContent['type'];

/** The switches in Profile. One that is off silences the alert, and never the feed. */
export const AlertToggle = z.enum([
  'reminders',
  'classes',
  'announcements',
  'study',
  'exams',
  'assignments',
  'doubts',
  'chat',
  'fees',
  'account',
]);
export type AlertToggle = z.infer<typeof AlertToggle>;

export const TOGGLE_OF: Record<NotificationType, AlertToggle> = {
  course: 'account',
  fee: 'fees',
  weekly: 'announcements',
  holiday: 'classes',
  batch: 'account',
  link: 'account',
  link_ended: 'account',
  deletion: 'account',
  child_result: 'exams',
  chat: 'chat',
  announcement: 'announcements',
  reminder: 'reminders',
  class: 'classes',
  exam: 'exams',
  study: 'study',
  assignment: 'assignments',
  doubt: 'doubts',
};
