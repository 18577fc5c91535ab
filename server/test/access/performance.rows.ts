import { performance } from '@online-classes/contract';
import { BATCH, OWN_STAFF } from './callers';
import { theBatch, theStudent } from './inputs';

const FOLLOWERS = [...BATCH, 'approvedParent'];

export const rows = [
  [performance.summary, FOLLOWERS, theStudent],
  [performance.tests, FOLLOWERS, theStudent],
  [performance.work, FOLLOWERS, theStudent],
  [performance.batch, OWN_STAFF, theBatch],
];
