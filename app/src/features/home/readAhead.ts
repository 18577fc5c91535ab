import type { Account } from '../../core/account';
import { readPagesAhead } from '../../core/queries';
import { pendingAssignments } from '../assignments/queries';
import { myBatches } from '../batches/queries';
import { classList } from '../classes/queries';
import { examList } from '../exams/queries';

/** Asks for the top of a student's Home, so that it can be drawn whole the first time. */
export function readHomeAhead(account: Account) {
  const lists = [
    myBatches,
    classList('live'),
    classList('upcoming'),
    pendingAssignments,
    examList('current'),
  ];
  for (const [endpoint, input] of lists) void readPagesAhead(account, endpoint, input);
}
