import { announcements } from '@online-classes/contract';
import { difference, intersection, isSubset } from 'es-toolkit';
import { membersOf } from '../../core/access';
import { isAnyOf } from '../../core/db/expressions';
import { fanOut } from '../../core/events/fanOut';
import { notify, publish, type Tx } from '../../core/transaction';
import { withdraw } from '../notifications/feed';
import { withBatchIds } from './queries';

interface Change {
  id: string;
  changedBy: string;
  earlierBatchIds: string[];
  corrected: boolean;
}

const READERS = ['students', 'parents', 'teachers'] as const;

async function readersAmong({ db }: Tx, userIds: string[], batchIds: string[]) {
  if (batchIds.length === 0) return [];
  const readers = await membersOf(db, READERS, batchIds).where(isAnyOf('id', userIds)).execute();
  return readers.map(({ id }) => id);
}

/** Send it to the batches from before the change and after it. */
export const announcementNews = fanOut(
  'announcements.tellReaders',
  [...READERS, 'admins'],
  async (
    tx,
    { students, parents, teachers, admins },
    { id, changedBy, earlierBatchIds, corrected }: Change,
    batchIds,
  ) => {
    // Read afresh, since it may be corrected or removed while a job is still telling of it.
    const current = await withBatchIds(tx.db, id).forNoKeyUpdate().executeTakeFirst();
    const people = [...students, ...parents, ...teachers];
    const readersOf = async (some: string[] = []) =>
      isSubset(some, batchIds) ? people : readersAmong(tx, people, some);
    const [earlier, readers] = [await readersOf(earlierBatchIds), await readersOf(current?.batchIds)];

    const about = { type: 'announcement', announcementId: id } as const;
    const alreadyTold = corrected ? [] : intersection(earlier, readers);
    await withdraw(tx, difference(people, alreadyTold), about);
    if (current)
      notify(tx, difference(readers, [...alreadyTold, changedBy]), {
        ...about,
        event: corrected ? 'corrected' : 'posted',
        kind: current.type,
        title: current.title,
      });
    publish(tx, [...people, ...admins], announcements);
  },
);
