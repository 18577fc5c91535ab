import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { visibleStudents } from '../../core/access';
import type { Caller } from '../../core/context';
import { ownThreads } from '../chat/queries';
import { disclosed, ownAttempts } from '../exams/scopes';

// What "Download my data" holds. It shows nothing that the screens keep from this person, such as a held score.

function account(ctx: Caller) {
  const { db, user } = ctx;
  const child = visibleStudents(ctx).select('name').where('id', '=', sql.ref<string>('studentId'));
  return {
    profile: db
      .selectFrom('users')
      .select([
        'name',
        'role',
        'email',
        'phone',
        'rollNumber',
        'enrolmentCode',
        'googleSub as googleId',
        'createdAt',
      ])
      .where('id', '=', user.id),
    devices: db
      .selectFrom('sessions')
      .select(['browser', 'system', 'createdAt'])
      .where('userId', '=', user.id),
    children: db
      .selectFrom('parentLinks')
      .select([child.as('name'), 'status', 'createdAt'])
      .where('parentId', '=', user.id),
    parents: db
      .selectFrom('parentLinks')
      .innerJoin('users', 'users.id', 'parentId')
      .select('name')
      .where((eb) => eb.and({ studentId: user.id, status: 'approved' })),
    batches: db
      .selectFrom('enrolments')
      .innerJoin('batches', 'batches.id', 'batchId')
      .select(['name', 'startedAt', 'endedAt'])
      .where('studentId', '=', user.id),
    notifications: db
      .selectFrom('notifications')
      .select(['content', 'createdAt', 'readAt'])
      .where('userId', '=', user.id)
      .orderBy('createdAt'),
    silencedAlerts: db.selectFrom('mutedAlerts').select('toggle').where('userId', '=', user.id),
  };
}

function learning(ctx: Caller) {
  const { db, user } = ctx;
  const answers = db
    .selectFrom('answers')
    .select(['questionId', 'response', 'stampedAt'])
    .where('attemptId', '=', sql.ref<string>('attempts.id'));
  return {
    attendance: db
      .selectFrom('attendance')
      .innerJoin('classes', 'classes.id', 'classId')
      .select(['title', 'startAt', 'mode', sql`seconds / 60`.as('minutes')])
      .where('studentId', '=', user.id)
      .orderBy('startAt'),
    raisedHands: db
      .selectFrom('handRaises')
      .select(['raisedAt', 'question'])
      .where('studentId', '=', user.id),
    classesTaught: db
      .selectFrom('classes')
      .select(['title', 'startAt'])
      .where('teacherId', '=', user.id)
      .orderBy('startAt'),
    materialOpened: db
      .selectFrom('materialViews')
      .innerJoin('materials', 'materials.id', 'materialId')
      .select('title')
      .where('studentId', '=', user.id),
    placesInVideos: db
      .selectFrom('playbackPositions')
      .innerJoin('files', 'files.id', 'fileId')
      .select(['name', 'seconds', 'at'])
      .where('userId', '=', user.id),
    tests: ownAttempts(ctx)
      .innerJoin('exams', 'exams.id', 'attempts.examId')
      .select(['title', 'startedAt', 'submittedAt', 'exams.maxScore'])
      .select([
        sql`case when ${disclosed.score} then score end`.as('score'),
        jsonArrayFrom(answers).as('answers'),
      ])
      .orderBy('startedAt'),
    extraTime: db
      .selectFrom('extraTimes')
      .innerJoin('exams', 'exams.id', 'examId')
      .select(['title', 'minutes'])
      .where('studentId', '=', user.id),
    assignments: db
      .selectFrom('submissions')
      .innerJoin('assignments', 'assignments.id', 'assignmentId')
      .select(['title', 'submittedAt', 'late', 'marks', 'maxMarks', 'feedback'])
      .where('studentId', '=', user.id)
      .orderBy('submittedAt'),
  };
}

function writing(ctx: Caller) {
  const { db, user } = ctx;
  const replies = db
    .selectFrom('doubtReplies')
    .innerJoin('users', 'users.id', 'authorId')
    .select(['name as from', 'doubtReplies.text', 'doubtReplies.createdAt'])
    .orderBy('position');
  return {
    doubts: db
      .selectFrom('doubts')
      .select(['subject', 'text', 'createdAt'])
      .select(jsonArrayFrom(replies.where('doubtId', '=', sql.ref<string>('doubts.id'))).as('replies'))
      .where('studentId', '=', user.id)
      .orderBy('createdAt'),
    repliesToDoubts: replies.where('authorId', '=', user.id),
    chatMessages: db
      .selectFrom('messages')
      .innerJoin('users', 'users.id', 'senderId')
      .select(['threadId', 'name as from', 'text', 'sentAt'])
      .where((eb) => eb('senderId', '=', user.id).or('threadId', 'in', ownThreads(ctx).select('threads.id')))
      .orderBy('threadId')
      .orderBy('number'),
    announcementsPosted: db
      .selectFrom('announcements')
      .select(['title', 'body', 'createdAt'])
      .where('authorId', '=', user.id),
  };
}

function money({ db, user }: Caller) {
  const ledger = db
    .selectFrom('ledgerEntries')
    .leftJoin('receipts', 'entryId', 'ledgerEntries.id')
    .select(['kind', 'creditMinor as paise', 'method', 'reference', 'number as receipt', 'recordedAt'])
    .where('invoiceId', '=', sql.ref<string>('invoices.id'))
    .orderBy('seq');
  return {
    billingDetails: db
      .selectFrom('billingDetails')
      .select(['stateCode', 'address'])
      .where('studentId', '=', user.id),
    invoices: db
      .selectFrom('invoices')
      .select(['title', 'dueOn', 'amountMinor as paise', jsonArrayFrom(ledger).as('ledger')])
      .where('studentId', '=', user.id)
      .orderBy('dueOn'),
  };
}

export async function recordsOf(ctx: Caller) {
  const records: Record<string, unknown[]> = {};
  const queries = { ...account(ctx), ...learning(ctx), ...writing(ctx), ...money(ctx) };
  for (const [name, query] of Object.entries(queries)) records[name] = await query.execute();
  return records;
}
