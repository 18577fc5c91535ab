import { randomUUID } from 'node:crypto';
import { doubts, HOUR, plus } from '@online-classes/contract';
import { notebookPage } from './papers';
import type { DemoInstitute } from './people';
import type { Stage } from './stage';

const DOUBTS = [
  {
    hoursAgo: 50,
    subject: 'Physics',
    text: 'Why is the acceleration not zero at the top?',
    page: ['A ball is thrown straight up.', 'At the top, v = 0', 'so a = 0 ?'],
    answer: 'The velocity is zero for an instant, but it is still changing. Gravity never stops, so a = g.',
  },
  {
    hoursAgo: 27,
    subject: 'Mathematics',
    text: 'The book gives two roots, and I get one.',
    page: ['x² = 5x', 'Divide by x', 'x = 5'],
  },
  {
    hoursAgo: 5,
    subject: 'Physics',
    text: 'Should N be mg here?',
    page: ['Block on a 30° slope', 'N = mg ?', 'f = µN'],
  },
  { hoursAgo: 1, subject: 'Chemistry', text: '', page: ['4 g of NaOH in 250 mL', 'Molarity = 4 ÷ 0.25 ?'] },
];

export async function seedDoubts(stage: Stage, { teachers, jeeMorning, student: first }: DemoInstitute) {
  for (const [index, { hoursAgo, subject, text, page, answer }] of DOUBTS.entries()) {
    stage.travelTo(plus(stage.realNow, -hoursAgo * HOUR));
    const [student, params] = [jeeMorning.students[index] ?? first, { id: randomUUID() }];
    const fileIds = [await stage.upload(student, 'doubt', 'Doubt', await notebookPage(page))];
    await student.call(doubts.ask, { params, body: { batchId: jeeMorning.id, subject, text, fileIds } });
    if (!answer) continue;
    stage.travelTo(plus(stage.realNow, (2 - hoursAgo) * HOUR));
    await teachers.Physics.call(doubts.reply, {
      params,
      body: { id: randomUUID(), text: answer, fileIds: [] },
    });
  }
}
