import { classes } from '@online-classes/contract';
import { byId } from '../factories/batches';
import { aClass, aLiveClass, anEndedClass, aRaisedHand } from '../factories/classes';
import { BATCH, OWN_STAFF, STUDENTS_AND_STAFF } from './callers';

const scheduled = async (institute, batch) => byId(await aClass(institute, batch));
const live = async (institute, batch) => byId(await aLiveClass(institute, batch));
const ended = async (institute, batch) => byId(await anEndedClass(institute, batch));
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
  [classes.lowerAllHands, OWN_STAFF, live],
  [classes.participants, OWN_STAFF, live],
  [
    classes.setRemoved,
    OWN_STAFF,
    async (institute, batch) => ({
      params: { id: (await aLiveClass(institute, batch)).id, studentId: batch.student.id },
      body: { removed: true },
    }),
  ],
  [classes.attendance, OWN_STAFF, live],
  [
    classes.setNotHeld,
    OWN_STAFF,
    async (...scene) => ({ ...(await ended(...scene)), body: { notHeld: true } }),
  ],
  [classes.recording, BATCH, ended],
  [classes.retryRecording, OWN_STAFF, ended],
  [
    classes.setRecording,
    OWN_STAFF,
    async (...given) => ({ ...(await ended(...given)), body: { fileId: null } }),
  ],
  [
    classes.watched,
    ['ownStudent'],
    async (...given) => ({ ...(await ended(...given)), body: { minutes: [0] } }),
  ],
];
