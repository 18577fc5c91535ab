import { markSheets } from '@online-classes/contract';
import { byId } from '../factories/batches';
import { aFile } from '../factories/files';
import { aMarkSheet } from '../factories/markSheets';
import { OWN_STAFF } from './callers';

const withSheet = (bodyOf) => async (institute, batch) => {
  const sheet = await aMarkSheet(institute, batch);
  return { ...byId(sheet), ...(bodyOf && { body: await bodyOf({ institute, batch, sheet }) }) };
};

async function ownUpload({ institute, batch }) {
  const file = await aFile(institute, batch.teacher, 'import', { bytes: Buffer.from('Name,Marks\nAsha,5') });
  return { fileId: file.id };
}

export const rows = [
  [markSheets.save, OWN_STAFF, withSheet(({ sheet }) => sheet.details)],
  [markSheets.get, OWN_STAFF, withSheet()],
  [
    markSheets.enter,
    OWN_STAFF,
    withSheet(({ batch }) => ({ entries: [{ studentId: batch.student.id, score: 5 }] })),
  ],
  [markSheets.read, ['ownTeacher'], withSheet(ownUpload)],
];
