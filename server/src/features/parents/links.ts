import { EVERYTHING, type NotificationContent, parents, type Person } from '@online-classes/contract';
import { audience, parentsOf } from '../../core/access';
import { isAnyOf } from '../../core/db/expressions';
import { notify, publish, type Tx } from '../../core/transaction';

/** Asking again after a rejection or a revocation puts the link back in the queue. */
export async function requestLink(tx: Tx, parentId: string, studentId: string) {
  const request = { status: 'pending', createdAt: tx.now } as const;
  const asked = await tx.db
    .insertInto('parentLinks')
    .values({ parentId, studentId, ...request })
    .onConflict((conflict) =>
      conflict
        .columns(['parentId', 'studentId'])
        .doUpdateSet(request)
        .where('parentLinks.status', 'in', ['rejected', 'revoked']),
    )
    .returning('id')
    .executeTakeFirst();
  if (!asked) return;

  const admins = await audience(tx, 'admins');
  const person = await tx.db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('id', '=', parentId)
    .executeTakeFirstOrThrow();
  notify(tx, admins, { type: 'link', event: 'requested', person });
  publish(tx, [parentId, ...admins], parents);
}

/** A link opens or closes all that the parent sees, and the threads that teachers have with them. */
export async function publishLink(tx: Tx, { parentId, studentId }: { parentId: string; studentId: string }) {
  const threads = await tx.db
    .selectFrom('threads')
    .select('teacherId')
    .where((eb) => eb.and({ parentId, studentId }))
    .execute();
  publish(tx, [parentId, ...threads.map(({ teacherId }) => teacherId)], EVERYTHING);
  publish(tx, await audience(tx, 'admins'), parents);
}

/** Notifies parents about their children in some batches. A parent of two of them hears of one. */
export async function notifyParents(
  tx: Tx,
  parentIds: string[],
  batchIds: string[],
  contentFor: (child: Person) => NotificationContent,
) {
  const families = await parentsOf(tx.db, batchIds)
    .innerJoin('users as child', 'child.id', 'parentLinks.studentId')
    .select(['child.id as childId', 'child.name'])
    .where(isAnyOf('parentId', parentIds))
    .distinctOn('parentId')
    .orderBy('parentId')
    .orderBy('child.name')
    .execute();
  for (const { id, childId, name } of families) notify(tx, [id], contentFor({ id: childId, name }));
}
