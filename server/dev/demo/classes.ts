import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { classes, dayInIndia, MINUTE, plus, timetable } from '@online-classes/contract';
import type { DemoBatch, DemoInstitute } from './people';
import type { Stage } from './stage';

type Lesson = [day: number, subject: keyof DemoInstitute['teachers'], title: string];

const DURATION_MIN = 60;

const JEE: Lesson[] = [
  [-13, 'Physics', 'Motion in a straight line'],
  [-11, 'Mathematics', 'Quadratic equations'],
  [-9, 'Chemistry', 'The mole concept'],
  [-6, 'Physics', 'Projectile motion'],
  [-4, 'Mathematics', 'Sequences and series'],
  [-2, 'Chemistry', 'Structure of the atom'],
  [-1, 'Physics', 'Newton’s laws of motion'],
  [0, 'Physics', 'Friction'],
  [1, 'Physics', 'Work, energy and power'],
  [2, 'Mathematics', 'Binomial theorem'],
  [4, 'Chemistry', 'Chemical bonding'],
  [7, 'Physics', 'Centre of mass'],
];

const NEET: Lesson[] = [
  [-5, 'Biology', 'The cell: the unit of life'],
  [3, 'Biology', 'Cell cycle and cell division'],
  [6, 'Physics', 'Units and measurement'],
];

export async function seedClasses(
  stage: Stage,
  { admin, teachers, jeeMorning, jeeEvening, neetAchievers }: DemoInstitute,
) {
  const lecture = await readFile(new URL('lecture.webm', import.meta.url));

  async function teach(batch: DemoBatch, hour: number, [day, subject, title]: Lesson) {
    const teacher = teachers[subject];
    const params = { id: randomUUID() };
    const startAt = stage.at(day, hour);
    const endAt = plus(startAt, DURATION_MIN * MINUTE);

    stage.travelTo(stage.at(day - 8, 12));
    await teacher.call(classes.save, {
      params,
      body: { batchId: batch.id, teacherId: teacher.id, subject, title, startAt, durationMin: DURATION_MIN },
    });
    if (endAt > stage.realNow) return;

    // No devices join a demo class, so its end and its attendance are written directly.
    await stage.db
      .updateTable('classes')
      .set({ status: 'ended', startedAt: startAt, endedAt: endAt })
      .where('id', '=', params.id)
      .execute();
    const attendance = batch.students.map(({ id: studentId }) => {
      const minutesLate = stage.roll(1, 8) === 1 ? stage.roll(35, DURATION_MIN) : stage.roll(0, 6);
      return {
        classId: params.id,
        studentId,
        mode: 'live' as const,
        spans: `{[${plus(startAt, minutesLate * MINUTE)},${endAt})}`,
      };
    });
    await stage.db.insertInto('attendance').values(attendance).execute();

    stage.travelTo(endAt);
    const fileId = await stage.upload(teacher, 'recording', title, lecture);
    await teacher.call(classes.setRecording, { params, body: { fileId } });
  }

  for (const lesson of JEE) await teach(jeeMorning, 10, lesson);
  for (const lesson of JEE.slice(5, 10)) await teach(jeeEvening, 18, lesson);
  for (const lesson of NEET) await teach(neetAchievers, 15, lesson);

  const dayIn = (days: number) => dayInIndia(stage.at(days, 12));
  stage.travelTo(stage.at(-2, 12));
  await admin.call(timetable.schedule, {
    body: {
      id: randomUUID(),
      batchId: jeeMorning.id,
      teacherId: teachers.Mathematics.id,
      subject: 'Mathematics',
      title: 'Problem solving',
      startAt: stage.at(1, 8),
      durationMin: DURATION_MIN,
      weekdays: [3, 6],
      until: dayIn(28),
      andFollowing: false,
      despiteClashes: true,
    },
  });
  await admin.call(timetable.addHoliday, {
    params: { id: randomUUID() },
    body: { title: 'Founders’ Day', firstDay: dayIn(10), lastDay: dayIn(10) },
  });
}
