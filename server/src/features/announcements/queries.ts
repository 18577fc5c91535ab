import { sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import {
  batchesOfStudents,
  taughtBatches,
  visibleBatches,
  visibleStudent,
  visibleStudents,
} from '../../core/access';
import type { Caller } from '../../core/context';
import type { Db } from '../../core/db/database';

type Batches = ReturnType<typeof visibleBatches>;

/** A parent reads a child's announcements, though nothing else of the batch's content. */
const followedBatches = (ctx: Caller) =>
  ctx.user.role === 'parent' ? batchesOfStudents(ctx.db, visibleStudents(ctx)) : visibleBatches(ctx);

const postedTo = (batches: Batches) =>
  batches.innerJoin('announcementBatches', 'announcementBatches.batchId', 'batches.id');

const isPostedTo = (batches: Batches) =>
  sql<SqlBool>`announcements.id in ${postedTo(batches).select('announcementId')}`;

export const visibleAnnouncements = (ctx: Caller) =>
  ctx.db.selectFrom('announcements').where(isPostedTo(followedBatches(ctx)));

export const concernsStudent = (ctx: Caller, id: string) =>
  isPostedTo(batchesOfStudents(ctx.db, visibleStudent(ctx, id)));

const isEditable = ({ user }: Caller) =>
  user.role === 'teacher'
    ? sql<boolean>`announcements.author_id = ${user.id}`
    : sql.lit<boolean>(user.role === 'admin');

const isBeingPosted = sql<SqlBool>`not exists (select from announcement_batches where announcement_id = announcements.id)`;

export const withBatchIds = (db: Db, id: string) =>
  db
    .selectFrom('announcements')
    .selectAll()
    .select(
      sql<
        string[]
      >`array(select batch_id from announcement_batches where announcement_id = announcements.id)`.as(
        'batchIds',
      ),
    )
    .where('id', '=', id);

export const editableAnnouncement = (ctx: Caller, id: string) =>
  withBatchIds(ctx.db, id)
    .where(isEditable(ctx))
    .where((eb) =>
      eb.or([
        eb.exists(postedTo(taughtBatches(ctx)).select('batchId').where('announcementId', '=', id)),
        isBeingPosted,
      ]),
    )
    .forNoKeyUpdate()
    .executeTakeFirst();

export const isUnread = ({
  user,
}: Caller) => sql<boolean>`(announcements.author_id <> ${user.id} and not exists (
  select from announcement_reads where announcement_id = announcements.id and user_id = ${user.id}
))`;

export const describedAnnouncements = (ctx: Caller) =>
  visibleAnnouncements(ctx)
    .innerJoin('users as author', 'author.id', 'announcements.authorId')
    .selectAll('announcements')
    .select([
      'author.name as authorName',
      isUnread(ctx).as('unread'),
      isEditable(ctx).as('editable'),
      jsonArrayFrom(
        postedTo(followedBatches(ctx))
          .select(['batches.id', 'batches.name'])
          .where('announcementId', '=', sql.ref<string>('announcements.id'))
          .orderBy('batches.name'),
      ).as('batches'),
    ]);
