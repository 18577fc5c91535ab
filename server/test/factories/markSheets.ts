import { randomUUID } from 'node:crypto';
import { markSheets } from '@online-classes/contract';

export async function aMarkSheet({ clock }, { id: batchId, teacher }) {
  const params = { id: randomUUID() };
  const details = { title: 'Unit test', batchIds: [batchId], heldAt: clock.in(0), maxScore: 50 };
  const save = (changes) => teacher.call(markSheets.save, { params, body: { ...details, ...changes } });
  await save();
  return {
    ...params,
    details,
    save,
    enter: (...marks) =>
      teacher.call(markSheets.enter, {
        params,
        body: { entries: marks.map(([student, score]) => ({ studentId: student.id, score })) },
      }),
  };
}
