import { announcements } from '@online-classes/contract';
import { anAnnouncement } from '../factories/announcements';
import { BATCH, OWN_STAFF, WITH_A_ROLE } from './callers';
import { naming, resaving } from './inputs';

const posted = (_, batch) => anAnnouncement(batch.teacher, [batch]);

export const rows = [
  [announcements.list, WITH_A_ROLE],
  [announcements.get, [...BATCH, 'approvedParent', 'classmatesParent'], naming(posted)],
  [announcements.save, OWN_STAFF, resaving(posted)],
  [announcements.remove, OWN_STAFF, naming(posted)],
  [announcements.markRead, WITH_A_ROLE, () => ({ body: {} })],
];
