import { randomUUID } from 'node:crypto';
import { classes, HOUR } from '@online-classes/contract';
import { byId } from './batches';

export const classDetails = ({ clock }, batch, details) => ({
  batchId: batch.id,
  teacherId: batch.teacher.id,
  subject: 'Physics',
  title: 'Laws of motion',
  startAt: clock.in(HOUR),
  durationMin: 60,
  ...details,
});

export async function aClass(institute, batch, changes) {
  const id = randomUUID();
  const details = classDetails(institute, batch, changes);
  await batch.teacher.call(classes.save, { params: { id }, body: details });
  return { id, details };
}

export async function aLiveClass(institute, batch, changes) {
  const liveClass = await aClass(institute, batch, changes);
  await batch.teacher.call(classes.start, byId(liveClass));
  return liveClass;
}

export async function anEndedClass(institute, batch, changes) {
  const liveClass = await aLiveClass(institute, batch, changes);
  await batch.teacher.call(classes.end, byId(liveClass));
  return liveClass;
}

export async function aRaisedHand(student, liveClass, question = '') {
  const id = randomUUID();
  await student.call(classes.raiseHand, { ...byId(liveClass), body: { id, question } });
  return { id };
}
