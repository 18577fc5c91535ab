import { randomUUID } from 'node:crypto';
import { DAY, dayInIndia, roster, timetable } from '@online-classes/contract';
import { classDetails } from './classes';
import { aFile } from './files';

/** Two siblings who have paid some fees, and a student who shares an address with a parent. */
export const TWO_FAMILIES = `Name,Phone,Email,Roll,Batch,Group,Parent name,Parent phone,Parent email,Concession,Paid
आशा राव,9876543210,asha@gmail.com,1,morning,Alpha,Mohan Rao,9123456780,mohan@gmail.com,1000,3500
கார்த்திக்,9876543210,,2,Morning,alpha,Mohan Rao,9123456780,mohan@gmail.com,,6000
=1+1,9000000001,family@gmail.com,1,Evening,,Leela,9000000001,family@gmail.com,,`;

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
