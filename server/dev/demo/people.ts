import { randomUUID } from 'node:crypto';
import { accounts, batches, enrolment, onboarding, parents } from '@online-classes/contract';
import { chunk } from 'es-toolkit';
import type { Actor, Stage } from './stage';

const FIRST_NAMES =
  'Diya Kabir Ananya Rohan Ishita Arjun Fatima Vihaan Sneha Harpreet Tanvi Imran Kavya Aditya Neha Joseph Pooja'.split(
    ' ',
  );
const FAMILY_NAMES = 'Patel Reddy Gupta Nair Khan Das Joshi Yadav Singh Kulkarni Bose'.split(' ');

export type DemoInstitute = Awaited<ReturnType<typeof seedPeople>>;
export type DemoBatch = DemoInstitute['jeeMorning'];

export async function seedPeople(stage: Stage) {
  stage.travelTo(stage.at(-45, 10));
  const phone = () => `90000${stage.roll(10_000, 99_999)}`;

  async function staff(role: 'teacher' | 'admin', handle: string, name: string) {
    const email = `${handle}@demo.example`;
    await stage.db.insertInto('roleGrants').values({ email, role }).execute();
    const actor = await stage.signIn(email);
    return { ...actor, ...(await actor.call(accounts.saveProfile, { body: { name, phone: phone() } })) };
  }

  let admitted = 0;
  function nextName() {
    admitted += 1;
    return [FIRST_NAMES, FAMILY_NAMES].map((names) => names[admitted % names.length]).join(' ');
  }

  async function newStudent(name = nextName(), handle = name.toLowerCase().replace(' ', '.')) {
    const actor = await stage.signIn(`${handle}@demo.example`);
    return {
      ...actor,
      ...(await actor.call(onboarding.setUpRole, { body: { role: 'student', name, phone: phone() } })),
    };
  }

  const admin = await staff('admin', 'admin', 'Meera Iyer');
  const teachers = {
    Physics: await staff('teacher', 'teacher', 'Vikram Rao'),
    Chemistry: await staff('teacher', 'farida', 'Farida Sheikh'),
    Mathematics: await staff('teacher', 'anil', 'Anil Deshpande'),
    Biology: await staff('teacher', 'lakshmi', 'Lakshmi Menon'),
  };

  async function newCourse(title: string, description: string, subjects: (keyof typeof teachers)[]) {
    const id = randomUUID();
    await admin.call(batches.saveCourse, {
      params: { id },
      body: { title, description, subjects, archived: false },
    });
    return { courseId: id, teacherIds: subjects.map((subject) => teachers[subject].id) };
  }

  async function newBatch(
    course: { courseId: string; teacherIds: string[] },
    name: string,
    size: number,
    students: Actor[] = [],
  ) {
    const params = { id: randomUUID() };
    await admin.call(batches.save, { params, body: { ...course, name, archived: false } });
    while (students.length < size) students.push(await newStudent());
    for (const { enrolmentCode: code } of students)
      await admin.call(enrolment.enrol, { params, body: { code } });
    return { ...params, courseId: course.courseId, students };
  }

  const jee = await newCourse('JEE Main', 'The full syllabus for Class 11 and 12, with a test every week.', [
    'Physics',
    'Chemistry',
    'Mathematics',
  ]);
  const neet = await newCourse('NEET', 'NCERT line by line, with weekend revision.', [
    'Physics',
    'Chemistry',
    'Biology',
  ]);
  const student = await newStudent('Aarav Sharma', 'student');
  const jeeMorning = await newBatch(jee, 'JEE Morning', 18, [student]);
  const jeeEvening = await newBatch(jee, 'JEE Evening', 7);
  const sister = await newStudent('Riya Sharma');
  const neetAchievers = await newBatch(neet, 'NEET Achievers', 9, [sister]);

  for (const [index, members] of chunk(jeeMorning.students, 9).entries()) {
    const body = {
      batchId: jeeMorning.id,
      name: index === 0 ? 'Aryabhata' : 'Ramanujan',
      studentIds: members.map(({ id }) => id),
    };
    await admin.call(batches.saveGroup, { params: { id: randomUUID() }, body });
  }

  // Two who have signed in and wait to be enrolled.
  await newStudent();
  await newStudent();

  async function newParent(name: string, child: Actor, handle = name.toLowerCase().replace(' ', '.')) {
    const actor = await stage.signIn(`${handle}@demo.example`);
    const body = { role: 'parent', name, phone: phone(), childCode: child.enrolmentCode } as const;
    return { ...actor, ...(await actor.call(onboarding.setUpRole, { body })) };
  }

  const parent = await newParent('Sunita Sharma', student, 'parent');
  stage.travelTo(stage.at(-44, 10));
  await parent.call(parents.requestLink, { body: { childCode: sister.enrolmentCode } });
  for (const { id } of (await admin.call(parents.links, { query: {} })).items)
    await admin.call(parents.approveLink, { params: { id } });

  // Two who wait for approval.
  stage.travelTo(stage.at(-1, 9));
  for (const child of jeeMorning.students.slice(1, 3))
    await newParent(child.name.replace(/^\S+/, 'Suresh'), child);

  return { admin, teachers, student, parent, jeeMorning, jeeEvening, neetAchievers };
}
