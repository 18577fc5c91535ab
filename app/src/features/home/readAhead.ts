import type { Account } from '../../core/account';
import { readPagesAhead } from '../../core/queries';
import { pendingAssignments } from '../assignments/queries';
import { myBatches } from '../batches/queries';
import { classList } from '../classes/queries';
import { examList } from '../exams/queries';

/** Asks for the top of a student's Home, so that it can be drawn whole the first time. */
export async function readHomeAhead(account: Account) {
  const lists = [
    myBatches,
    classList('upcoming'),
    pendingAssignments,
    examList('current'),
    classList('live'),
  ];
  await Promise.all(lists.map(([endpoint, input]) => readPagesAhead(account, endpoint, input)));
}
