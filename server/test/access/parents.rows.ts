import { home, parents } from '@online-classes/contract';
import { aLink, aParent, byId } from '../factories/batches';
import { ADMIN, PARENTS } from './callers';
import { theStudent } from './inputs';

const aRequest = async (institute) =>
  byId((await aParent(institute, await institute.person('student'), 'pending')).link);

export const rows = [
  [parents.myLinks, PARENTS],
  [
    parents.requestLink,
    PARENTS,
    async ({ person }) => ({ body: { childCode: (await person('student')).enrolmentCode } }),
  ],
  [
    parents.removeLink,
    ['approvedParent'],
    async (institute, _, people) =>
      byId(await aLink(institute, people.approvedParent, await institute.person('student'))),
  ],
  [parents.links, ADMIN],
  [parents.approveLink, ADMIN, aRequest],
  [parents.endLink, ADMIN, aRequest],
  [home.childClasses, ['approvedParent'], theStudent],
];
