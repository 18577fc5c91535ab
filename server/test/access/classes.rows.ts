import { classes } from '@online-classes/contract';
import { byId } from '../factories/batches';
import { aClass, aLiveClass, aRaisedHand } from '../factories/classes';
import { BATCH, OWN_STAFF, STUDENTS_AND_STAFF } from './callers';

const scheduled = async (institute, batch) => byId(await aClass(institute, batch));
const live = async (institute, batch) => byId(await aLiveClass(institute, batch));
const hand = async (institute, batch) =>
  byId(await aRaisedHand(batch.student, await aLiveClass(institute, batch)));

async function edit(institute, batch) {
  const { id, details } = await aClass(institute, batch);
  return { params: { id }, body: details };
}

export const rows = [
  [classes.list, STUDENTS_AND_STAFF, () => ({ query: { when: 'upcoming' } })],
  [classes.get, BATCH, scheduled],
  [classes.save, OWN_STAFF, edit],
  [classes.cancel, OWN_STAFF, scheduled],
  [classes.start, OWN_STAFF, scheduled],
  [classes.end, OWN_STAFF, live],
  [classes.join, BATCH, live],
  [classes.room, BATCH, live, { socket: true }],
  [classes.hands, BATCH, live],
  [
    classes.raiseHand,
    ['ownStudent'],
    async (institute, batch) => ({
      ...(await live(institute, batch)),
      body: { id: crypto.randomUUID(), question: '' },
    }),
  ],
  [classes.acceptHand, OWN_STAFF, hand],
  [classes.lowerHand, BATCH, hand],
  [classes.attendance, OWN_STAFF, live],
];
