import { performance } from '@online-classes/contract';
import { byId } from '../factories/batches';
import { BATCH, OWN_STAFF } from './callers';

const FOLLOWERS = [...BATCH, 'approvedParent'];
const theStudent = (_, batch) => byId(batch.student);

export const rows = [
  [performance.summary, FOLLOWERS, theStudent],
  [performance.tests, FOLLOWERS, theStudent],
  [performance.work, FOLLOWERS, theStudent],
  [performance.batch, OWN_STAFF, (_, batch) => byId(batch)],
];
