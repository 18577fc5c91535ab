import { doubts } from '@online-classes/contract';
import { byId } from '../factories/batches';
import { aDoubt, replyTo } from '../factories/doubts';
import { BATCH, STUDENTS_AND_STAFF } from './callers';
import { naming } from './inputs';

const asked = naming(aDoubt);

async function another(institute, batch) {
  const { details } = await aDoubt(institute, batch);
  return { params: { id: crypto.randomUUID() }, body: details };
}

async function answered(institute, batch) {
  const doubt = await aDoubt(institute, batch);
  await batch.teacher.call(doubts.reply, replyTo(doubt));
  return byId(doubt);
}

export const rows = [
  [doubts.list, STUDENTS_AND_STAFF, () => ({ query: { show: 'all' } })],
  [doubts.get, BATCH, asked],
  [doubts.ask, ['ownStudent'], another],
  [doubts.replies, BATCH, asked],
  [doubts.reply, BATCH, async (institute, batch) => replyTo(await aDoubt(institute, batch))],
  [doubts.close, BATCH, answered],
];
