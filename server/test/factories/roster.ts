import { randomUUID } from 'node:crypto';
import { DAY, dayInIndia, roster, timetable } from '@online-classes/contract';
import { classDetails } from './classes';
import { aFile } from './files';

export async function aRoster(institute, content, courseId) {
  const { admin } = institute;
  const { id: fileId } = await aFile(institute, admin, 'import', { bytes: Buffer.from(content) });
  const body = { fileId, courseId };
  return {
    body,
    preview: () => admin.call(roster.preview, { body }),
    async import() {
      for (let progress = { done: 0, total: 1 }; progress.done < progress.total;)
        progress = await admin.call(roster.importPart, { body: { ...body, from: progress.done } });
    },
  };
}

export const scheduling = (institute, batch, changes) => ({
  ...classDetails(institute, batch),
  id: randomUUID(),
  weekdays: [],
  until: dayInIndia(institute.clock.in(20 * DAY)),
  andFollowing: false,
  despiteClashes: false,
  ...changes,
});

export async function aHoliday({ admin }, firstDay, lastDay = firstDay) {
  const id = randomUUID();
  await admin.call(timetable.addHoliday, {
    params: { id },
    body: { title: 'Makar Sankranti', firstDay, lastDay },
  });
  return { id };
}
