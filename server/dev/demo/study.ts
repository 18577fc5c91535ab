import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { study } from '@online-classes/contract';
import { handout } from './papers';
import type { DemoInstitute } from './people';
import type { Stage } from './stage';

const CHAPTERS = {
  Kinematics: {
    'Equations of motion': [
      'v = u + at',
      's = ut + ½at²',
      'v² = u² + 2as',
      'They hold only while a is constant.',
    ],
    Projectiles: [
      'Treat the two directions apart.',
      'The horizontal speed never changes.',
      'The range is greatest at 45°.',
    ],
  },
  'Mole Concept': {
    'The mole': ['One mole holds 6.022 × 10²³ particles.', 'Moles = mass ÷ molar mass'],
    Solutions: ['Molarity = moles ÷ litres of solution', 'Molality = moles ÷ kilograms of solvent'],
  },
  'Laws of Motion': {
    'The three laws': [
      'With no net force, velocity stays the same.',
      'F = ma',
      'Forces come in equal and opposite pairs.',
    ],
    Friction: ['Static friction is at most µN.', 'Kinetic friction opposes sliding.'],
  },
};

export async function seedStudy(
  stage: Stage,
  { teachers, student, jeeMorning, neetAchievers }: DemoInstitute,
) {
  const teacher = teachers.Physics;
  const lecture = await readFile(new URL('lecture.webm', import.meta.url));

  async function add(chapterId: string, title: string, source: Buffer | string) {
    const id = randomUUID();
    const content =
      typeof source === 'string'
        ? { url: source }
        : { fileId: await stage.upload(teacher, 'material', title, source) };
    await teacher.call(study.saveMaterial, { params: { id }, body: { chapterId, title, content } });
    return id;
  }

  for (const { courseId } of [jeeMorning, neetAchievers]) {
    for (const [index, [title, pages]] of Object.entries(CHAPTERS).entries()) {
      stage.travelTo(stage.at(7 * index - 16, 12));
      const id = randomUUID();
      await teacher.call(study.saveChapter, { params: { id }, body: { courseId, title } });
      const notes = await add(id, `${title}: class notes`, await handout(pages));
      if (index > 0) continue;
      await add(id, 'The path of a projectile', lecture);
      await add(id, 'NCERT textbooks', 'https://ncert.nic.in/textbook.php');
      if (courseId === jeeMorning.courseId) await student.call(study.markViewed, { params: { id: notes } });
    }
  }
}
