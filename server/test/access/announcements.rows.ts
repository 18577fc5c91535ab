import { announcements } from '@online-classes/contract';
import { anAnnouncement } from '../factories/announcements';
import { byId } from '../factories/batches';
import { BATCH, OWN_STAFF, PARENTS, STUDENTS_AND_STAFF } from './callers';

const READERS = [...PARENTS, ...STUDENTS_AND_STAFF];
const posted = async (_, batch) => byId(await anAnnouncement(batch.teacher, [batch]));

async function edit(_, batch) {
  const { id, details } = await anAnnouncement(batch.teacher, [batch]);
  return { params: { id }, body: details };
}

export const rows = [
  [announcements.list, READERS],
  [announcements.get, [...BATCH, 'approvedParent', 'classmatesParent'], posted],
  [announcements.save, OWN_STAFF, edit],
  [announcements.remove, OWN_STAFF, posted],
  [announcements.markRead, READERS, () => ({ body: {} })],
];
