import { accounts, audit, privacy, status, system } from '@online-classes/contract';
import { hashOf } from '../../src/core/sessions';
import { byId } from '../factories/batches';
import { ADMIN, ANYONE, SIGNED_IN } from './callers';
import { theStudent } from './inputs';

const SELF_AND_ADMIN = ['ownStudent', 'admin'];

async function anotherSession({ db, signedIn }, batch) {
  const { token } = await signedIn(batch.student);
  return byId(
    await db.selectFrom('sessions').select('id').where('tokenHash', '=', hashOf(token)).executeTakeFirst(),
  );
}

async function someoneLeaving({ person }) {
  const leaver = await person('student');
  await leaver.call(privacy.requestDeletion, byId(leaver));
  return byId(leaver);
}

async function aReadyCopy({ db, clock }, { student }) {
  const ready = { userId: student.id, size: 1, readyAt: clock.in(0) };
  await db
    .insertInto('dataCopies')
    .values(ready)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(ready))
    .execute();
}

export const rows = [
  [system.ready, ANYONE],
  [system.monitoring, SIGNED_IN],
  [accounts.get, ADMIN, theStudent],
  [accounts.sessions, SELF_AND_ADMIN, theStudent],
  [accounts.endSession, SELF_AND_ADMIN, anotherSession],
  // Aimed at a stranger, since the other rows need the student's first session.
  [accounts.endSessions, ADMIN, async ({ person }) => byId(await person('student'))],
  [
    accounts.correct,
    ADMIN,
    async ({ person }) => ({ ...byId(await person('student')), body: { name: 'Asha Verma', phone: null } }),
  ],
  [
    accounts.setDisabled,
    ADMIN,
    async ({ person }) => ({ ...byId(await person('student')), body: { disabled: true } }),
  ],
  [privacy.mine, SIGNED_IN],
  [privacy.requestCopy, SIGNED_IN],
  [privacy.copy, ['ownStudent'], aReadyCopy],
  [privacy.requestDeletion, SELF_AND_ADMIN, theStudent],
  [privacy.withdrawDeletion, SELF_AND_ADMIN, theStudent],
  [privacy.deletionRequests, ADMIN],
  [privacy.erase, ADMIN, someoneLeaving],
  [audit.list, ADMIN],
  [status.get, ADMIN],
  [status.retryJobs, ADMIN],
];
