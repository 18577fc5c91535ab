import { randomUUID } from 'node:crypto';
import { announcements } from '@online-classes/contract';

export async function anAnnouncement(author, batches, words) {
  const id = randomUUID();
  const details = {
    batchIds: batches.map((batch) => batch.id),
    type: 'event',
    title: 'Science fair',
    body: 'On Sunday, in the main hall.',
    ...words,
  };
  const save = (changes, editor = author) =>
    editor.call(announcements.save, { params: { id }, body: { ...details, ...changes } });
  await save();
  return { id, details, save };
}
