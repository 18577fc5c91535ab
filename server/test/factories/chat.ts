import { randomUUID } from 'node:crypto';
import { chat } from '@online-classes/contract';
import { aBatch, aParent, byId } from './batches';

export const aThread = (parent, { teacher, student }) =>
  parent.call(chat.open, { body: { studentId: student.id, contactId: teacher.id } });

export const say = (person, thread, text, more) =>
  person.call(chat.send, { ...byId(thread), body: { id: randomUUID(), text, fileIds: [], ...more } });

/** A batch, a parent of its first student, and that parent's thread with the teacher. */
export async function aConversation(institute, options) {
  const batch = await aBatch(institute, options);
  const parent = await aParent(institute, batch.student);
  return { batch, parent, teacher: batch.teacher, thread: await aThread(parent, batch) };
}
