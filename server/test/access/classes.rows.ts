import { classes } from '@online-classes/contract';
import { aClass, aLiveClass, anEndedClass, aRaisedHand } from '../factories/classes';
import { BATCH, OWN_STAFF, STUDENTS_AND_STAFF } from './callers';
import { naming, resaving, withBody } from './inputs';

const scheduled = naming(aClass);
const live = naming(aLiveClass);
const ended = naming(anEndedClass);
const hand = naming(async (institute, batch) =>
  aRaisedHand(batch.student, await aLiveClass(institute, batch)),
);

export const rows = [
  [classes.list, STUDENTS_AND_STAFF, () => ({ query: { when: 'upcoming' } })],
  [classes.get, BATCH, scheduled],
  [classes.save, OWN_STAFF, resaving(aClass)],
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
  [classes.setNotHeld, OWN_STAFF, withBody(ended, { notHeld: true })],
  [classes.recording, BATCH, ended],
  [classes.retryRecording, OWN_STAFF, ended],
  [classes.setRecording, OWN_STAFF, withBody(ended, { fileId: null })],
  [classes.watched, ['ownStudent'], withBody(ended, { minutes: [0] })],
];
