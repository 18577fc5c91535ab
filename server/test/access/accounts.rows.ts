import { randomUUID } from 'node:crypto';
import { accounts, events, onboarding, system } from '@online-classes/contract';
import { standInToken } from '../../dev/standInIdentity';
import { byId } from '../factories/batches';
import { ADMIN, ANYONE, SIGNED_IN, STUDENTS } from './callers';

const profile = { name: 'Asha', phone: '9876543210' };

export const rows = [
  [system.health, ANYONE],
  [events.poll, SIGNED_IN, () => ({ query: { after: 0 } })],
  [events.socket, SIGNED_IN, () => ({ query: { after: 0 } }), { socket: true }],
  [accounts.signInOptions, ANYONE],
  [accounts.signIn, ANYONE, () => ({ body: { idToken: standInToken('new@gmail.com'), keepIn: 'token' } })],
  [accounts.signOut, SIGNED_IN],
  [accounts.me, SIGNED_IN],
  [accounts.saveProfile, SIGNED_IN, () => ({ body: profile })],
  [accounts.replaceCode, STUDENTS],
  [accounts.list, ADMIN],
  [
    accounts.setRole,
    ADMIN,
    async ({ person }) => ({ ...byId(await person('student')), body: { role: 'admin' } }),
  ],
  [accounts.grantRole, ADMIN, () => ({ body: { email: 'later@gmail.com', role: 'teacher' } })],
  [accounts.waitingGrants, ADMIN],
  [accounts.withdrawGrant, ADMIN, () => ({ params: { id: randomUUID() } })],
  [onboarding.setUpRole, ['newcomer', ...STUDENTS], () => ({ body: { role: 'student', ...profile } })],
];
