import type { Person } from '@online-classes/contract';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { currentEnrolments, visibleStudents } from '../../core/access';
import type { Caller } from '../../core/context';

const PREVIEW_LENGTH = 80;

/** Which column of a thread holds the caller, and which the person whom they talk to. */
export const sidesOf = ({ user }: Caller) =>
  user.role === 'parent'
    ? ({ own: 'parentId', other: 'teacherId' } as const)
    : ({ own: 'teacherId', other: 'parentId' } as const);

/** Each parent, teacher and student between whom the caller may write now, with the batches that join them. */
export const openLines = (ctx: Caller) =>
  ctx.db.selectFrom(
    currentEnrolments(ctx.db)
      .innerJoin('batches', 'batches.id', 'enrolments.batchId')
      .innerJoin('batchTeachers', 'batchTeachers.batchId', 'batches.id')
      .innerJoin('parentLinks', 'parentLinks.studentId', 'enrolments.studentId')
      .select(['parentId', 'teacherId', 'enrolments.studentId', sql`array_agg(batches.id)`.as('batchIds')])
      .where('batches.archived', 'is', false)
      .where('parentLinks.status', '=', 'approved')
      .where(sidesOf(ctx).own, '=', ctx.user.id)
      .groupBy(['parentId', 'teacherId', 'enrolments.studentId'])
      .as('line'),
  );

const threadIsOnLine = sql<boolean>`(threads.parent_id, threads.teacher_id, threads.student_id)
  = (line.parent_id, line.teacher_id, line.student_id)`;

export const contactsFor = (ctx: Caller, studentId: string) =>
  openLines(ctx)
    .innerJoin('users', 'users.id', `line.${sidesOf(ctx).other}`)
    .leftJoin('threads', (join) => join.on(threadIsOnLine))
    .select([
      'users.id',
      'users.name',
      'threads.id as threadId',
      sql<string[]>`array(select name from batches where id = any(line.batch_ids) order by name)`.as(
        'batchNames',
      ),
      sql<string[]>`array(
        select distinct subject from classes
        where batch_id = any(line.batch_ids) and teacher_id = line.teacher_id order by subject
      )`.as('subjects'),
    ])
    .where('line.studentId', '=', studentId);

/** A parent's access ends with the link. The teacher keeps the thread, to read. */
export function ownThreads(ctx: Caller) {
  const threads = ctx.db.selectFrom('threads').where(`threads.${sidesOf(ctx).own}`, '=', ctx.user.id);
  if (ctx.user.role !== 'parent') return threads;
  return threads.where('threads.studentId', 'in', visibleStudents(ctx).select('users.id'));
}

export const isWritable = (ctx: Caller) =>
  sql<boolean>`exists ${openLines(ctx).select('line.studentId').where(threadIsOnLine)}`;

export const unreadMessages = ({ db, user }: Caller) =>
  db.selectFrom('messages').where('senderId', '<>', user.id).where('readAt', 'is', null);

const person = <Alias extends string>(alias: Alias) =>
  sql<Person>`json_build_object('id', ${sql.table(alias)}.id, 'name', ${sql.table(alias)}.name)`.as(alias);

export function describedThreads(ctx: Caller) {
  const thisThread = sql.ref<string>('threads.id');
  const newest = ctx.db
    .selectFrom('messages')
    .where('threadId', '=', thisThread)
    .orderBy('number', 'desc')
    .limit(sql.lit(1));
  const lastRead = newest
    .select('number')
    .where('senderId', '=', ctx.user.id)
    .where('readAt', 'is not', null);
  const unread = unreadMessages(ctx)
    .select(sql`count(*)`.as('count'))
    .where('threadId', '=', thisThread);
  const preview = sql<string>`left(text, ${sql.lit(PREVIEW_LENGTH)})`;

  return ownThreads(ctx)
    .innerJoin('users as other', 'other.id', `threads.${sidesOf(ctx).other}`)
    .innerJoin('users as student', 'student.id', 'threads.studentId')
    .select([
      'threads.id',
      person('other'),
      person('student'),
      jsonObjectFrom(newest.select(['senderId', 'sentAt', preview.as('text')])).as('lastMessage'),
      sql<number>`${unread}`.as('unread'),
      sql<number>`coalesce(${lastRead}, 0)`.as('readUpTo'),
      isWritable(ctx).as('writable'),
    ]);
}
