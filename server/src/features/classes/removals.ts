import { Refusal } from '@online-classes/contract';
import type { Caller } from '../../core/context';
import type { Db } from '../../core/db/database';

export const removedFrom = (db: Db, classId: string) =>
  db.selectFrom('classRemovals').select('studentId').where('classRemovals.classId', '=', classId);

export async function requireNotRemoved({ db, user }: Caller, classId: string) {
  const removal = await removedFrom(db, classId).where('studentId', '=', user.id).executeTakeFirst();
  if (removal) throw new Refusal('removed_from_class');
}
