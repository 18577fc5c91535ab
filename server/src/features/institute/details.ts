import { Refusal } from '@online-classes/contract';
import type { Db } from '../../core/db/database';

export const instituteDetails = (db: Db) =>
  db.selectFrom('institute').select(['name', 'address', 'contact', 'stateCode', 'gstin']).executeTakeFirst();

export async function requireInstituteDetails(db: Db) {
  const details = await instituteDetails(db);
  if (!details) throw new Refusal('institute_not_set');
  return details;
}
