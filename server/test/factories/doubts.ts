import { randomUUID } from 'node:crypto';
import { doubts } from '@online-classes/contract';
import { byId } from './batches';
import { aFile } from './files';

export async function aDoubt(
  institute,
  batch,
  { id = randomUUID(), student = batch.student, ...given } = {},
) {
  const file = await aFile(institute, student, 'doubt');
  const details = {
    batchId: batch.id,
    subject: 'Physics',
    text: 'Why is it zero?',
    fileIds: [file.id],
    ...given,
  };
  await student.call(doubts.ask, { params: { id }, body: details });
  return { id, file, details };
}

export const replyTo = (doubt, given) => ({
  ...byId(doubt),
  body: { id: randomUUID(), text: 'Resolve the forces.', fileIds: [], ...given },
});
