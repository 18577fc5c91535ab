import { randomUUID } from 'node:crypto';
import {
  accounts,
  announcements,
  classes,
  doubts,
  exams,
  fees,
  files,
  notifications,
  onboarding,
  parents,
  privacy,
  roster,
  study,
} from '@online-classes/contract';
import { signIn } from '../people';
import { itemsOf } from '../reading';
import { anAnnouncement } from './announcements';
import { anAssignment, aSubmission, grade } from './assignments';
import { aGroup, byId, enrol } from './batches';
import { aThread, say } from './chat';
import { aLiveClass, aRaisedHand } from './classes';
import { aDoubt, replyTo } from './doubts';
import { aFinishedSitting, anExam, closeAndRelease, RIGHT, WRONG } from './exams';
import { anInvoice } from './fees';
import { A_PDF, aFile, AN_MP4, put, startUpload } from './files';
import { aRoster } from './roster';
import { aMaterial } from './study';

async function joins(institute, email, body) {
  const person = await signIn(institute, email);
  return { ...person, ...(await person.call(onboarding.setUpRole, { body })) };
}

const pdfSaying = (text) => Buffer.from(String(A_PDF).replace('\n', `\n%${text}\n`));

async function learn(institute, batch, student, mark) {
  const { teacher } = batch;
  const liveClass = await aLiveClass(institute, batch);
  await student.call(classes.join, byId(liveClass));
  await aRaisedHand(student, liveClass, `${mark} asks in class`);
  await teacher.call(classes.setRemoved, {
    params: { id: liveClass.id, studentId: student.id },
    body: { removed: true },
  });
  await institute.db
    .insertInto('attendance')
    .values({ classId: liveClass.id, studentId: student.id, mode: 'live', spans: '{}' })
    .execute();

  const video = await aMaterial(institute, batch, { bytes: AN_MP4 });
  await student.call(study.markViewed, { ...byId(video), body: {} });
  await student.call(files.savePosition, {
    ...byId(video.file),
    body: { seconds: 5, at: institute.clock.in(0) },
  });

  const exam = await anExam(institute, batch);
  await teacher.call(exams.giveExtraTime, {
    params: { id: exam.id, studentId: student.id },
    body: { minutes: 20 },
  });
  await aGroup(institute, batch, 'Alpha', [student, ...batch.students]);
  await aFinishedSitting(institute, student, exam, [RIGHT, RIGHT]);
  const classmatesSitting = await aFinishedSitting(institute, batch.student, exam, [RIGHT, WRONG]);
  await closeAndRelease(batch, exam);

  for (const marks of [17, null]) {
    const page = await aFile(institute, student, 'submission', {
      bytes: pdfSaying(mark),
      name: `${mark} work`,
    });
    const work = await aSubmission(institute, student, await anAssignment(institute, batch), {
      fileIds: [page.id],
    });
    if (marks) await grade(teacher, work, marks, `Well done, ${mark}`);
  }
  const abandoned = await startUpload(student, 'submission', pdfSaying(mark).length, `${mark} draft`);
  await put(institute, abandoned.target, pdfSaying(mark));

  const doubt = await aDoubt(institute, batch, { student, text: `${mark} has a doubt` });
  const sketch = await aFile(institute, teacher, 'doubtReply', { name: `For ${mark}` });
  await teacher.call(doubts.reply, replyTo(doubt, { text: `See this, ${mark}`, fileIds: [sketch.id] }));
  await student.call(doubts.reply, replyTo(doubt, { text: `${mark} follows up` }));
  return { exam, classmatesSitting };
}

async function pay(institute, student, mark) {
  const invoice = await anInvoice(institute, student);
  await student.call(fees.saveBilling, {
    ...byId(student),
    body: { stateCode: '29', address: `${mark} House` },
  });
  const entryId = await invoice.record('payment', 100_000, { method: 'upi', reference: `${mark}@okbank` });
  await invoice.record('concession', 50_000, { note: `${mark}’s father is ill` });
  await student.call(fees.makeLink, byId(invoice));
  await student.call(fees.receipt, { params: { id: entryId } });
  return { invoice, entryId };
}

/** A student and a parent who have used every feature. All that is personal to them has `mark` in it, or is their phone. */
export async function aBusyFamily(institute, batch, mark, phone) {
  const { admin } = institute;
  const email = `${mark.toLowerCase()}@gmail.com`;
  const student = await joins(institute, email, { role: 'student', name: `Asha ${mark}`, phone });
  await admin.call(accounts.grantRole, { body: { email: `mother.${email}`, role: 'parent' } });
  const parent = await joins(institute, `mother.${email}`, {
    role: 'parent',
    name: `Leela ${mark}`,
    phone,
    childCode: student.enrolmentCode,
  });
  await admin.call(parents.approveLink, byId((await itemsOf(parent, parents.myLinks))[0]));
  await enrol(institute, batch, student);
  await (await aRoster(institute, `Name,Email,Roll,Paid\n${student.name},${email},${mark}-1,100`)).import();
  await admin.call(roster.sheet);

  const thread = await aThread(parent, { teacher: batch.teacher, student });
  for (const speaker of [parent, batch.teacher]) {
    const photo = await aFile(institute, speaker, 'chat', { name: `${mark} report` });
    await say(speaker, thread, `About ${mark}`, { fileIds: [photo.id] });
  }

  await anAnnouncement(batch.teacher, [batch]);
  for (const person of [student, parent]) {
    const keys = { p256dh: 'A'.repeat(87), auth: 'A'.repeat(22) };
    await person.call(notifications.registerDevice, {
      body: { endpoint: `https://push.invalid/${mark}/${randomUUID()}`, keys },
    });
    await person.call(notifications.setToggle, { params: { toggle: 'chat' }, body: { on: false } });
    await person.call(announcements.markRead, { body: {} });
    await admin.call(accounts.issueClaimCode, byId(person));
  }

  const records = {
    ...(await learn(institute, batch, student, mark)),
    ...(await pay(institute, student, mark)),
  };
  for (const person of [student, parent]) await person.call(privacy.requestCopy);
  // Nothing listens at the made-up push address.
  await institute.db.deleteFrom('pushes').execute();
  await institute.background.catchUp();
  return { student, parent, ...records };
}
