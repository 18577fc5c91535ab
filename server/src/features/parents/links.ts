import { parents } from '@online-classes/contract';
import { publish, type Tx } from '../../core/transaction';

export async function requestLink(tx: Tx, parentId: string, studentId: string) {
  await tx.db
    .insertInto('parentLinks')
    .values({ parentId, studentId, status: 'pending', createdAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  publish(tx, [parentId], parents);
}
