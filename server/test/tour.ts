import { accounts } from '@online-classes/contract';
import { sql } from 'kysely';
import { seedDemo } from '../dev/demo/seed';
import { standInToken } from '../dev/standInIdentity';

/** Fills an institute with the demo data. For each role it gives a sign-in, and the address of every screen that they have. */
export async function demoTour(institute) {
  await seedDemo(institute.services);
  const {
    rows: [it],
  } = await sql`
    select student.id as student, batches.id as batch, course_id as course, to_char(date_trunc('week', now()) - '1 day'::interval, 'YYYY-MM-DD') as sunday,
      (select id from classes where batch_id = batches.id and status = 'scheduled' order by start_at desc limit 1) as coming_class,
      (select id from classes where batch_id = batches.id and ended_at is not null limit 1) as held_class,
      (select id from chapters where course_id = batches.course_id order by position limit 1) as chapter,
      (select file_id from materials join chapters on chapters.id = chapter_id join files on files.id = file_id
        where course_id = batches.course_id and kind = 'pdf' limit 1) as pdf,
      (select id from exams join exam_batches on exam_id = id where batch_id = batches.id and closes_at > now() and published order by opens_at limit 1) as open_exam,
      (select id from exams where on_paper limit 1) as paper_exam, sat.exam_id as past_exam, sat.id as attempt,
      (select id from assignments where batch_id = batches.id order by due_at desc limit 1) as pending_work,
      (select assignment_id from submissions where student_id = student.id and state = 'graded' limit 1) as graded_work,
      (select id from doubts where student_id = student.id order by created_at limit 1) as doubt,
      (select id from invoices where student_id = student.id and balance_minor > 0 order by due_on limit 1) as invoice,
      (select announcement_id from announcement_batches join announcements on id = announcement_id
        where batch_id = batches.id order by author_id = teacher.id desc limit 1) as announcement,
      (select id from threads where student_id = student.id and teacher_id = teacher.id limit 1) as chat
    from users as teacher, users as student
    join enrolments on student_id = student.id join batches on batches.id = batch_id,
    lateral (select attempts.* from attempts join exams on exams.id = exam_id where student_id = student.id and released order by started_at desc limit 1) as sat
    where student.email = 'student@demo.example' and teacher.email = 'teacher@demo.example'
  `.execute(institute.db);

  const everyone = `/ /profile /notifications /timetable /announcements/all /announcements/${it.announcement} /students/${it.student}`;
  const payers = `/students/${it.student}/fees /invoices/${it.invoice}`;
  const members = `/classes /classes/${it.comingClass} /classes/${it.heldClass} /classes/${it.comingClass}/live /batches/${it.batch}
    /study /study/${it.chapter} /files/${it.pdf} /saved /tests /tests/${it.openExam} /tests/${it.pastExam}
    /assignments/${it.pendingWork} /assignments/${it.gradedWork} /doubts /doubts/${it.doubt}`;
  const tours = {
    student: `${everyone} ${members} ${payers} /invoices/${it.invoice}/pay /performance /courses/${it.course}/about
      /my-assignments /doubts/new /attempts/${it.attempt}/review /attempts/${it.attempt}/practice /notebook /profile/privacy /profile/deletion`,
    parent: `${everyone} ${payers} /teachers /chats /chats/${it.chat} /children /students/${it.student}/week/${it.sunday}`,
    teacher: `${everyone} ${members} /more /batches /chats /chats/${it.chat} /classes/new /classes/${it.comingClass}/edit
      /tests/new /tests/${it.openExam}/edit /assignments /assignments/new /assignments/${it.pendingWork}/edit /grade-queue
      /tests/${it.pastExam}/analysis /marks/new /tests/${it.paperExam}/marks /announcements /announcements/new /announcements/${it.announcement}/edit`,
    admin: `/ /timetable ${payers} /batches /batches/${it.batch} /enrolment /enrolment/import /fees /settings /roles
      /parent-links /parent-links/waiting /deletion-requests /deletion-requests/waiting /audit-trail /status
      /people/${it.student} /people/${it.student}/audit-trail`,
  };

  const stops = {};
  for (const [role, paths] of Object.entries(tours)) {
    const body = { idToken: standInToken(`${role}@demo.example`), keepIn: 'token' };
    stops[role] = { ...(await institute.call(accounts.signIn, { body })), paths: paths.split(/\s+/) };
  }
  return stops;
}
