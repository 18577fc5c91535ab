import { randomUUID } from 'node:crypto';

/** A class as the server describes it, due to start now. */
export const aClass = (server, changes) => ({
  id: randomUUID(),
  title: 'Friction',
  subject: 'Physics',
  startAt: server.in(0),
  durationMin: 60,
  status: 'scheduled',
  batchId: randomUUID(),
  batchName: 'Morning',
  teacherId: randomUUID(),
  teacherName: 'Vikram Rao',
  recording: null,
  attendance: null,
  ...changes,
});
