import { randomUUID } from 'node:crypto';
import { assignments } from '@online-classes/contract';
import { handout, notebookPage } from './papers';
import type { DemoInstitute } from './people';
import type { Stage } from './stage';

const SHEETS = [
  {
    title: 'Kinematics worksheet',
    dueInDays: -8,
    handedIn: 12,
    graded: 12,
    question: 'A car starts from rest with an acceleration of 2 m/s². How far does it go in 5 s?',
    working: ['u = 0, a = 2 m/s², t = 5 s', 's = ut + ½at²', '= 0 + ½ × 2 × 25', '= 25 m'],
  },
  {
    title: 'Friction problems',
    dueInDays: -1,
    handedIn: 6,
    graded: 1,
    question: 'A 4 kg block is pulled by 20 N on a floor with µ = 0.25. Find its acceleration.',
    working: ['N = mg = 40 N', 'f = µN = 0.25 × 40 = 10 N', 'F − f = ma', 'a = (20 − 10) ÷ 4', '= 2.5 m/s²'],
  },
  {
    title: 'Work and energy',
    dueInDays: 2,
    handedIn: 0,
    graded: 0,
    question: 'A 2 kg ball falls 5 m from rest. Use energy to find its speed.',
    working: [],
  },
];

export async function seedAssignments(stage: Stage, { teachers, jeeMorning }: DemoInstitute) {
  const teacher = teachers.Physics;
  for (const { title, dueInDays, handedIn, graded, question, working } of SHEETS) {
    stage.travelTo(stage.at(dueInDays - 4, 11));
    const params = { id: randomUUID() };
    const sheet = await stage.upload(teacher, 'assignment', title, await handout({ [title]: [question] }));
    const brief = 'Solve the attached sheet in your notebook. Show every step, and take g = 10 m/s².';
    await teacher.call(assignments.save, {
      params,
      body: {
        batchId: jeeMorning.id,
        title,
        brief,
        dueAt: stage.at(dueInDays, 18),
        maxMarks: 20,
        fileIds: [sheet],
      },
    });

    const page = await notebookPage(working);
    for (const [index, student] of jeeMorning.students.slice(0, handedIn).entries()) {
      // The last one is an hour late.
      const pressedAt = stage.at(dueInDays, 20 - handedIn + index);
      stage.travelTo(pressedAt);
      const fileIds = [await stage.upload(student, 'submission', 'Page 1', page)];
      await student.call(assignments.submit, { params, body: { id: randomUUID(), fileIds, pressedAt } });
    }

    const queue = await teacher.call(assignments.submissions, {
      query: { state: 'submitted', assignmentId: params.id },
    });
    for (const { id, version } of queue.items.slice(0, graded)) {
      const marks = stage.roll(12, 20);
      const feedback =
        marks > 16 ? 'Clear and complete.' : 'Right method. Draw the diagram, and write the units.';
      await teacher.call(assignments.grade, { params: { id }, body: { version, marks, feedback } });
    }
  }
}
