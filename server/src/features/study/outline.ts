import { type NotificationContent, study } from '@online-classes/contract';
import { sql } from 'kysely';
import { fanOut } from '../../core/events/fanOut';
import { notify, publish, type Tx } from '../../core/transaction';
import { detach } from '../files/attachments';

export const outlineNews = fanOut(
  'study.tellCourse',
  ['staff', 'students'],
  (tx, { staff, students }, news: NotificationContent | undefined) => {
    publish(tx, [...staff, ...students], study);
    if (news) notify(tx, students, news);
  },
);

export async function tellCourse(tx: Tx, courseId: string, news?: NotificationContent) {
  const batches = await tx.db.selectFrom('batches').select('id').where('courseId', '=', courseId).execute();
  const batchIds = batches.map(({ id }) => id);
  await outlineNews.send(tx, batchIds, news);
}

const PARENTS = { chapters: 'courseId', materials: 'chapterId' };

/** Puts a row at a place among its siblings, and numbers them all afresh. */
export async function move({ db }: Tx, name: keyof typeof PARENTS, id: string, to: number) {
  const [table, parent] = [sql.table(name), sql.ref(PARENTS[name])];
  const { rows } = await sql<{ id: string }>`
    select id from ${table}
    where id <> ${id} and ${parent} = (select ${parent} from ${table} where id = ${id})
    order by position
  `.execute(db);
  const order = rows.map((row) => row.id);
  order.splice(to, 0, id);
  await sql`
    update ${table} as moved set position = placed.position
    from unnest(${order}::uuid[]) with ordinality as placed(id, position) where moved.id = placed.id
  `.execute(db);
}

export async function removeMaterials(tx: Tx, by: 'id' | 'chapterId', value: string) {
  const removed = await tx.db.deleteFrom('materials').where(by, '=', value).returning('id').execute();
  const ids = removed.map(({ id }) => id);
  await detach(tx, 'material', ids);
}
