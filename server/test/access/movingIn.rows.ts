import { randomUUID } from 'node:crypto';
import {
  accounts,
  enrolment,
  home,
  institute as settings,
  roster,
  study,
  timetable,
} from '@online-classes/contract';
import { byId } from '../factories/batches';
import { aClass } from '../factories/classes';
import { aRoster, scheduling } from '../factories/roster';
import { ADMIN, OWN_STAFF, STAFF, WITH_A_ROLE } from './callers';
import { naming, theStudent } from './inputs';

const from = ({ clock }) => ({ query: { from: clock.in(0).slice(0, 10) } });
const oneRow = (institute) => aRoster(institute, `Name\n${randomUUID()}`);

async function claiming({ admin, person }) {
  return { body: await admin.call(accounts.issueClaimCode, byId(await person('student'))) };
}

export const rows = [
  [accounts.issueClaimCode, ADMIN, theStudent],
  [accounts.claim, ['newcomer'], claiming],
  [settings.setLogo, ADMIN, () => ({ body: { fileId: null } })],
  [enrolment.enrolMany, ADMIN, (_, batch) => ({ ...byId(batch), body: { studentIds: [batch.student.id] } })],
  [
    study.copyCourse,
    ADMIN,
    (_, { courseId }) => ({ params: { id: courseId }, body: { fromCourseId: courseId } }),
  ],
  [roster.preview, ADMIN, oneRow],
  [roster.importPart, ADMIN, async (institute) => ({ body: { ...(await oneRow(institute)).body, from: 0 } })],
  [roster.sheet, ADMIN],
  [roster.slips, ADMIN, async (institute) => (await oneRow(institute)).import()],
  [
    timetable.schedule,
    OWN_STAFF,
    (institute, batch) => ({ body: scheduling(institute, batch, { weekdays: [2] }) }),
  ],
  [timetable.cancelFollowing, OWN_STAFF, naming(aClass)],
  [timetable.teachers, STAFF],
  [timetable.week, WITH_A_ROLE, from],
  [timetable.holidays, WITH_A_ROLE, from],
  [
    timetable.addHoliday,
    ADMIN,
    () => ({
      params: { id: randomUUID() },
      body: { title: 'Holi', firstDay: '2099-03-07', lastDay: '2099-03-07' },
    }),
  ],
  [timetable.removeHoliday, ADMIN, () => ({ params: { id: randomUUID() } })],
  [home.overview, ADMIN],
  [home.slipping, ADMIN],
  [
    home.childWeek,
    ['approvedParent'],
    ({ clock }, batch) => ({ ...byId(batch.student), query: { ending: clock.in(0).slice(0, 10) } }),
  ],
];
