import { randomUUID } from 'node:crypto';
import { type AnnouncementDetails, announcements, chat } from '@online-classes/contract';
import type { DemoInstitute } from './people';
import type { Actor, Stage } from './stage';

async function seedAnnouncements(stage: Stage, institute: DemoInstitute) {
  const { admin, teachers, student, parent, jeeMorning, jeeEvening, neetAchievers } = institute;
  async function post(author: Actor, day: number, body: AnnouncementDetails) {
    stage.travelTo(stage.at(day, 16));
    await author.call(announcements.save, { params: { id: randomUUID() }, body });
  }

  await post(admin, -9, {
    batchIds: [jeeMorning.id, jeeEvening.id, neetAchievers.id],
    type: 'event',
    title: 'Parents’ meeting on the last Sunday of the month',
    body: 'Meet every teacher between 10 am and 1 pm. Please bring the latest test paper.',
  });
  for (const reader of [student, parent]) await reader.call(announcements.markRead, { body: {} });

  await post(admin, -2, {
    batchIds: [jeeMorning.id, jeeEvening.id],
    type: 'exam',
    title: 'The first full mock test is in three weeks',
    body: 'It lasts three hours and covers all that has been taught so far.',
  });
  await post(teachers.Physics, -1, {
    batchIds: [jeeMorning.id],
    type: 'special_class',
    title: 'An extra hour on free-body diagrams',
    body: 'It follows the next Physics class. Bring the questions that you could not finish.',
  });
}

async function seedChats(stage: Stage, { teachers, student, parent }: DemoInstitute) {
  /** The parent speaks first, and the two take turns. The last line stays unread. */
  async function talk(teacher: Actor, day: number, lines: string[]) {
    const params = await parent.call(chat.open, { body: { studentId: student.id, contactId: teacher.id } });
    for (const [index, text] of lines.entries()) {
      const speaker = index % 2 === 0 ? parent : teacher;
      stage.travelTo(stage.at(day, 18 + index / 4));
      if (index > 0) await speaker.call(chat.markRead, { params, body: { upTo: index } });
      await speaker.call(chat.send, { params, body: { id: randomUUID(), text, fileIds: [] } });
    }
  }

  await talk(teachers.Mathematics, -3, [
    'Sir, which book should Aarav use for extra practice?',
    'The class sheets are enough for now. Ten questions a day, with a timer.',
  ]);
  await talk(teachers.Physics, -1, [
    'Good evening, sir. How is Aarav doing in Physics?',
    'Good evening. He asks good questions in class. He loses marks by hurrying, so we are working on that.',
    'Thank you. Is there anything that we can do at home?',
  ]);
}

export async function seedContact(stage: Stage, institute: DemoInstitute) {
  await seedAnnouncements(stage, institute);
  await seedChats(stage, institute);
}
