import { chat, doubts, type FilePurpose, notifications } from '@online-classes/contract';
import { sql, type SqlBool } from 'kysely';
import { isAnyOf } from '../../core/db/expressions';
import type { Schema } from '../../core/db/schema';
import { publish, type Tx } from '../../core/transaction';
import { attachedFiles } from '../files/attachments';
import { eraseFiles, unattachedFiles } from '../files/sweep';

// What a person's deletion does to each column that refers to a user. A test fails while a column has no rule here.

type Column = { [Table in keyof Schema]: `${Table}.${keyof Schema[Table] & string}` }[keyof Schema];

/** Safe to run again. */
type Erasure = (tx: Tx, userId: string) => Promise<unknown>;

/** `keep` is for rows that say nothing of who someone was, once their user has no name. */
type Rule = 'delete' | 'keep' | Erasure;

/** Whether a file is its uploader's own, or was made for the institute and stays with it. */
const IS_PERSONAL: Record<FilePurpose, boolean> = {
  submission: true,
  doubt: true,
  doubtReply: true,
  chat: true,
  material: false,
  recording: false,
  question: false,
  solution: false,
  paper: false,
  assignment: false,
  import: false,
  logo: false,
};

export const PERSONAL_PURPOSES = (Object.keys(IS_PERSONAL) as FilePurpose[]).filter(
  (each) => IS_PERSONAL[each],
);

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

/** Whoever uploaded them: a teacher's photo of a student's work is about the student too. */
const eraseAttached = async (tx: Tx, purpose: FilePurpose, holders: { id: string }[]) =>
  eraseFiles(tx, idsOf(await attachedFiles(tx.db, purpose, idsOf(holders)).execute()));

/** Takes out of everyone's feeds whatever has one of these ids at that place in its facts. */
async function withdrawNotifications(tx: Tx, path: string[], ids: string[]) {
  if (ids.length === 0) return;
  const readers = await tx.db
    .deleteFrom('notifications')
    .where(sql<SqlBool>`content #>> ${path}::text[] = any(${ids}::text[])`)
    .returning('userId as id')
    .execute();
  publish(tx, idsOf(readers), notifications);
}

const eraseNotifications: Erasure = async (tx, userId) => {
  await tx.db.deleteFrom('notifications').where('userId', '=', userId).execute();
  await withdrawNotifications(tx, ['person', 'id'], [userId]);
};

const eraseUploads: Erasure = async (tx, userId) => {
  const { db } = tx;
  const personal = db.selectFrom('files').where('purpose', 'in', PERSONAL_PURPOSES);
  for (const files of [personal, unattachedFiles(db)])
    await eraseFiles(tx, idsOf(await files.select('id').where('ownerId', '=', userId).execute()));
  await db.updateTable('files').set({ ownerId: null }).where('ownerId', '=', userId).execute();
};

/** The whole of a thread goes, since each side speaks of the other and both speak of the child. */
const eraseThreadsAs =
  (side: 'parentId' | 'teacherId' | 'studentId'): Erasure =>
  async (tx, userId) => {
    const { db } = tx;
    const threads = await db.selectFrom('threads').selectAll().where(side, '=', userId).forUpdate().execute();
    const messages = db.deleteFrom('messages').where(isAnyOf('threadId', idsOf(threads)));
    await eraseAttached(tx, 'chat', await messages.returning('id').execute());
    await db.deleteFrom('threads').where(side, '=', userId).execute();
    await withdrawNotifications(tx, ['threadId'], idsOf(threads));
    publish(
      tx,
      threads.flatMap(({ parentId, teacherId }) => [parentId, teacherId]),
      chat,
    );
  };

const eraseDoubts: Erasure = async (tx, userId) => {
  const { db } = tx;
  const asked = await db
    .selectFrom('doubts')
    .select('id')
    .where('studentId', '=', userId)
    .forUpdate()
    .execute();
  const replies = db.deleteFrom('doubtReplies').where(isAnyOf('doubtId', idsOf(asked)));
  await eraseAttached(tx, 'doubtReply', await replies.returning('id').execute());
  await eraseAttached(tx, 'doubt', asked);
  await db.deleteFrom('doubts').where('studentId', '=', userId).execute();
  await withdrawNotifications(tx, ['doubtId'], idsOf(asked));
};

const eraseReplies: Erasure = async (tx, userId) => {
  const askers = await tx.db
    .deleteFrom('doubtReplies')
    .using('doubts')
    .whereRef('doubts.id', '=', 'doubtId')
    .where('authorId', '=', userId)
    .returning('doubts.studentId as id')
    .execute();
  publish(tx, idsOf(askers), doubts);
};

const eraseAnnouncements: Erasure = async (tx, userId) => {
  const posted = await tx.db
    .deleteFrom('announcements')
    .where('authorId', '=', userId)
    .returning('id')
    .execute();
  await withdrawNotifications(tx, ['announcementId'], idsOf(posted));
};

const keepOnlyMarks: Erasure = async ({ db }, userId) => {
  await db.deleteFrom('submissions').where('studentId', '=', userId).where('marks', 'is', null).execute();
  await db.updateTable('submissions').set({ feedback: '' }).where('studentId', '=', userId).execute();
};

/** A tax invoice must stay as it was issued, and it prints its recipient and the payment's reference. */
const keepOnlyAmounts: Erasure = async ({ db }, userId) => {
  const invoices = db.selectFrom('invoices').select('id').where('studentId', '=', userId);
  const entries = db.selectFrom('ledgerEntries').select('id').where('invoiceId', 'in', invoices);
  const isTaxInvoice = sql<SqlBool>`issuer ->> 'gstin' <> ''`;
  await db
    .updateTable('ledgerEntries')
    .set({
      note: '',
      reference: sql`coalesce((select reference from receipts where entry_id = id and ${isTaxInvoice}), '')`,
    })
    .where('invoiceId', 'in', invoices)
    .execute();
  await db
    .updateTable('receipts')
    .set({
      recipient: sql`jsonb_build_object('name', '', 'address', '', 'stateCode', issuer -> 'stateCode')`,
    })
    .where('entryId', 'in', entries)
    .where((eb) => eb.not(eb.parens(isTaxInvoice)))
    .execute();
  await db.deleteFrom('paymentLinks').where('invoiceId', 'in', invoices).execute();
  await db.updateTable('invoices').set({ remindAt: null }).where('studentId', '=', userId).execute();
};

export const DELETION_RULES: Partial<Record<Column, Rule>> = {
  'sessions.userId': 'delete',
  'claimCodes.userId': 'delete',
  'guessCounts.userId': 'delete',
  'parentLinks.parentId': 'delete',
  'parentLinks.studentId': 'delete',
  'batchTeachers.teacherId': 'delete',
  'enrolments.studentId': 'keep',

  // Bare counters. The deletion itself moves them on, which is what closes the person's sockets.
  'eventCounters.userId': 'keep',
  'notifications.userId': eraseNotifications,
  'mutedAlerts.userId': 'delete',
  'announcements.authorId': eraseAnnouncements,
  'announcementReads.userId': 'delete',

  'files.ownerId': eraseUploads,
  'playbackPositions.userId': 'delete',
  'materialViews.studentId': 'delete',

  'classes.teacherId': 'keep',
  'classes.hostId': 'keep',
  'classSeats.userId': 'delete',
  'classRemovals.studentId': 'delete',
  'handRaises.studentId': 'delete',
  'attendance.studentId': 'keep',

  'attempts.studentId': 'keep',
  'extraTimes.studentId': 'delete',
  'submissions.studentId': keepOnlyMarks,
  'doubts.studentId': eraseDoubts,
  'doubtReplies.authorId': eraseReplies,
  'threads.parentId': eraseThreadsAs('parentId'),
  'threads.teacherId': eraseThreadsAs('teacherId'),
  'threads.studentId': eraseThreadsAs('studentId'),
  'messages.senderId': 'delete',

  'invoices.studentId': keepOnlyAmounts,
  'billingDetails.studentId': 'delete',
  'issuedPlans.studentId': 'keep',
  'openingBalances.studentId': 'keep',
  'openingBalances.givenBy': 'keep',
  'batchFeePlans.givenBy': 'keep',
  'ledgerEntries.recordedBy': 'keep',

  'deletionRequests.userId': 'delete',
  'dataCopies.userId': 'delete',
  'auditEntries.actorId': 'keep',
  'auditEntries.subjectId': 'keep',
  'auditEntries.childId': 'keep',
};
