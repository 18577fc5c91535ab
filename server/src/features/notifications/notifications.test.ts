import { randomUUID } from 'node:crypto';
import { batches, DAY, notifications } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { anAnnouncement } from '../../../test/factories/announcements';
import { aBatch, aLink, aParent, byId, courseDetails, unenrol } from '../../../test/factories/batches';
import { aClass } from '../../../test/factories/classes';
import { anExam, closeAndRelease } from '../../../test/factories/exams';
import { sharedInstitute } from '../../../test/harness';
import { alertsFor, feedOf, itemsOf } from '../../../test/reading';
import { notify, transact } from '../../core/transaction';

const institute = sharedInstitute();

const typesOf = (items) => items.map(({ content }) => content.type);

test('the feed is newest first, and each person marks only their own as read', async () => {
  const batch = await aBatch(institute, { students: 2 });
  const [asha, ravi] = batch.students;
  await aClass(institute, batch);
  const feed = await itemsOf(asha, notifications.list);
  expect(typesOf(feed)).toEqual(['class', 'batch']);

  await ravi.call(notifications.markRead, { body: { id: feed[0].id } });
  await ravi.call(notifications.markRead, { body: {} });
  await asha.call(notifications.markRead, { body: { id: feed[1].id } });
  expect([await asha.call(notifications.unread), await ravi.call(notifications.unread)]).toMatchObject([
    { count: 1 },
    { count: 0 },
  ]);
});

test('a new course is announced to every student, once', async () => {
  const student = await institute.person('student');
  const course = { params: { id: randomUUID() }, body: courseDetails() };
  await institute.admin.call(batches.saveCourse, course);
  await institute.admin.call(batches.saveCourse, {
    ...course,
    body: { ...course.body, description: 'More' },
  });
  expect(await feedOf(student, 'course')).toEqual(['new']);
  expect(await student.call(batches.course, byId(course.params))).toMatchObject({ description: 'More' });
});

test('a batch’s students hear of each change to it, and of no save that changes nothing', async () => {
  const batch = await aBatch(institute);
  const newTeacher = await institute.person('teacher');
  let body = batch.details;
  const changes = [
    {},
    { name: 'Dawn' },
    { teacherIds: [newTeacher.id] },
    { archived: true },
    { archived: false },
    {},
  ];
  for (const change of changes) {
    body = { ...body, ...change };
    await institute.admin.call(batches.save, { ...byId(batch), body });
  }
  await unenrol(institute, batch, batch.student);

  const feed = await itemsOf(batch.student, notifications.list);
  expect(feed.map(({ content }) => content.event).reverse()).toEqual([
    'enrolled',
    'renamed',
    'teachers_changed',
    'archived',
    'restored',
    'left',
  ]);
  expect(await feedOf(newTeacher, 'batch')).toEqual(['assigned']);
});

test('released results reach each approved parent once, twins or not', async () => {
  const batch = await aBatch(institute, { students: 2 });
  const parent = await aParent(institute, batch.students[0]);
  await aLink(institute, parent, batch.students[1]);
  const pending = await aParent(institute, batch.student, 'pending');
  await closeAndRelease(batch, await anExam(institute, batch));
  expect(typesOf(await itemsOf(parent, notifications.list))).toEqual(['child_result']);
  expect(await itemsOf(pending, notifications.list)).toEqual([]);
});

test('a toggle silences the alert on every device, and not the feed', async () => {
  const batch = await aBatch(institute);
  const collect = await alertsFor(await institute.signedIn(batch.student));
  const set = (on) =>
    batch.student.call(notifications.setToggle, { params: { toggle: 'classes' }, body: { on } });

  await set(false);
  await aClass(institute, batch);
  await anAnnouncement(batch.teacher, [batch]);
  expect(typesOf(await collect())).toEqual(['announcement']);
  expect(await feedOf(batch.student, 'class')).toEqual(['scheduled']);
  expect(await batch.student.call(notifications.settings)).toMatchObject({ muted: ['classes'] });

  await set(true);
  await aClass(institute, batch);
  expect(typesOf(await collect())).toEqual(['class']);
});

test('nothing alerts that was read elsewhere, is stale, or came before signing in', async () => {
  const batch = await aBatch(institute);
  const collect = await alertsFor(batch.student);
  await aClass(institute, batch);
  await batch.student.call(notifications.markRead, { body: {} });
  expect(await collect()).toEqual([]);

  await aClass(institute, batch);
  institute.clock.advance(1);
  const newPhone = await institute.signedIn(batch.student);
  expect(await newPhone.call(notifications.collectAlerts, { body: { after: 0 } })).toMatchObject({
    alerts: [],
  });

  institute.clock.advance(3 * DAY);
  expect(await collect()).toEqual([]);
});

test('a device that collects during overlapping transactions gets each alert once', async () => {
  const student = await institute.person('student');
  const collect = await alertsFor(student);
  const tell = (title) =>
    transact({ db: institute.db, now: institute.clock.in(0) }, async (tx) =>
      notify(tx, [student.id], { type: 'course', event: 'new', courseId: student.id, title }),
    );

  for (let round = 0; round < 10; round++) {
    const titles = [...'abcdefgh'];
    let finished = false;
    const writes = Promise.all(titles.map(tell)).finally(() => (finished = true));
    const heard = [];
    while (!finished) heard.push(...(await collect()));
    await writes;
    heard.push(...(await collect()));
    expect(heard.map(({ content }) => content.title).sort()).toEqual(titles);
  }
});
