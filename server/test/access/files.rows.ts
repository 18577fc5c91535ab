import { files } from '@online-classes/contract';
import { byId } from '../factories/batches';
import { aFile } from '../factories/files';
import { STUDENTS } from './callers';

const uploaded = async (institute, batch) => byId(await aFile(institute, batch.student, 'submission'));

export const rows = [
  [
    files.startUpload,
    STUDENTS,
    () => ({ params: { id: crypto.randomUUID() }, body: { purpose: 'submission', name: 'Page', size: 9 } }),
  ],
  [files.finishUpload, ['ownStudent'], uploaded],
  [files.get, ['ownStudent'], uploaded],
  [files.position, ['ownStudent'], uploaded],
  [
    files.savePosition,
    ['ownStudent'],
    async (institute, batch) => ({
      ...(await uploaded(institute, batch)),
      body: { seconds: 5, at: institute.clock.in(0) },
    }),
  ],
];
