import { Refusal } from '@online-classes/contract';
import type { Db } from '../../core/db/database';
import { attachedFiles } from '../files/attachments';

export const instituteDetails = (db: Db) =>
  db.selectFrom('institute').select(['name', 'address', 'contact', 'stateCode', 'gstin']).executeTakeFirst();

export async function requireInstituteDetails(db: Db) {
  const details = await instituteDetails(db);
  if (!details) throw new Refusal('institute_not_set');
  return details;
}

/** There is one institute, so its logo's holder has a fixed id. */
export const LOGO_HOLDER = '00000000-0000-0000-0000-000000000000';

export const instituteLogo = (db: Db) => attachedFiles(db, 'logo', [LOGO_HOLDER]).executeTakeFirst();
