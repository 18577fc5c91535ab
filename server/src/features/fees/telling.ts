import { fees, type NotificationContent } from '@online-classes/contract';
import { groupBy } from 'es-toolkit';
import { audience } from '../../core/access';
import { isAnyOf } from '../../core/db/expressions';
import { notify, publish, type Tx } from '../../core/transaction';

type FeeEvent = Extract<NotificationContent, { type: 'fee' }>['event'];

interface News {
  invoice: { id: string; studentId: string; title: string; dueOn: string };
  /** Without it, screens refresh and nobody is alerted. */
  alert?: { event: FeeEvent; amountMinor: number };
}

/** Tells each student and their approved parents, and refreshes the admins' books. */
export async function tellFamilies(tx: Tx, news: News[]) {
  if (news.length === 0) return;
  const links = await tx.db
    .selectFrom('parentLinks')
    .innerJoin('users as child', 'child.id', 'studentId')
    .select(['studentId', 'parentId', 'child.name'])
    .where(
      isAnyOf(
        'studentId',
        news.map(({ invoice }) => invoice.studentId),
      ),
    )
    .where('status', '=', 'approved')
    .execute();
  const parentsOf = groupBy(links, ({ studentId }) => studentId);

  publish(tx, await audience(tx, 'admins'), fees);
  for (const {
    invoice: { id, studentId, title, dueOn },
    alert,
  } of news) {
    const parents = parentsOf[studentId] ?? [];
    publish(tx, [studentId, ...parents.map(({ parentId }) => parentId)], fees);
    if (!alert) continue;
    const about = { type: 'fee' as const, invoiceId: id, title, dueOn, ...alert };
    notify(tx, [studentId], about);
    for (const { parentId, name } of parents)
      notify(tx, [parentId], { ...about, person: { id: studentId, name } });
  }
}
