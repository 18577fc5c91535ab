import * as z from 'zod';
import { feature, Role } from './core/endpoint';
import { ById, Done, Email, EnrolmentCode, Id, Instant, Phone, Search, ShortName } from './core/fields';
import { pageOf, PageQuery } from './core/paging';

export const User = z.object({
  id: Id,
  /** Null until Role Setup. */
  role: Role.nullable(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  enrolmentCode: z.string(),
});
export type User = z.infer<typeof User>;

/** A user as an admin sees them. */
export const ManagedUser = User.extend({ disabled: z.boolean() });
export type ManagedUser = z.infer<typeof ManagedUser>;

/** The phone app has a system and no browser. */
const DeviceKind = z.object({ system: z.string().nullable(), browser: z.string().nullable() });
export type DeviceKind = z.infer<typeof DeviceKind>;

export const Session = DeviceKind.extend({
  id: Id,
  createdAt: Instant,
  /** Right to within a day. */
  usedAt: Instant,
  current: z.boolean(),
  /** Whether it has a device token. */
  showsAlerts: z.boolean(),
});
export type Session = z.infer<typeof Session>;

export const Profile = z.object({ name: ShortName, phone: Phone });

export const RoleGrant = z.object({ email: Email, role: Role });
export type RoleGrant = z.infer<typeof RoleGrant>;

export const accounts = feature('accounts', {
  signInOptions: {
    summary: 'What a browser needs to show Google’s button',
    method: 'GET',
    path: '/sign-in',
    roles: 'public',
    reply: z.object({ googleClientId: z.string() }),
  },
  signIn: {
    summary: 'Trade a Google ID token for a session',
    method: 'POST',
    path: '/sign-in',
    roles: 'public',
    body: z.object({ idToken: z.string().min(1).max(8192), keepIn: z.enum(['cookie', 'token']) }),
    reply: z.object({ user: User, token: z.string().nullable() }),
  },
  signOut: {
    summary: 'Revoke this session',
    method: 'POST',
    path: '/sign-out',
    roles: 'signedIn',
    reply: Done,
  },
  me: { summary: 'The signed-in user', method: 'GET', path: '/me', roles: 'signedIn', reply: User },
  saveProfile: {
    summary: 'Change one’s name and phone number',
    method: 'PUT',
    path: '/me',
    roles: 'signedIn',
    body: Profile,
    reply: User,
  },
  replaceCode: {
    summary: 'Replace one’s enrolment code',
    method: 'POST',
    path: '/me/enrolment-code',
    roles: ['student'],
    reply: User,
  },
  list: {
    summary: 'Find people by name, e-mail, phone or code',
    method: 'GET',
    path: '/users',
    roles: ['admin'],
    query: PageQuery.extend({ search: Search, role: z.enum([...Role.options, 'staff']).optional() }),
    reply: pageOf(ManagedUser),
  },
  get: {
    summary: 'One person’s account',
    method: 'GET',
    path: '/users/:id',
    roles: ['admin'],
    params: ById,
    reply: ManagedUser,
  },
  correct: {
    summary: 'Correct a person’s name and phone number',
    method: 'PUT',
    path: '/users/:id',
    roles: ['admin'],
    params: ById,
    body: Profile.extend({ phone: Phone.nullable() }),
    reply: Done,
  },
  setDisabled: {
    summary: 'Shut a person out, keeping all their data, or let them in again',
    method: 'PUT',
    path: '/users/:id/disabled',
    roles: ['admin'],
    params: ById,
    body: z.object({ disabled: z.boolean() }),
    reply: Done,
  },
  sessions: {
    summary: 'One’s own sessions or, for an admin, anyone’s',
    method: 'GET',
    path: '/users/:id/sessions',
    roles: 'signedIn',
    params: ById,
    query: PageQuery,
    reply: pageOf(Session),
  },
  endSession: {
    summary: 'End one of one’s own sessions or, as an admin, anyone’s',
    method: 'DELETE',
    path: '/sessions/:id',
    roles: 'signedIn',
    params: ById,
    reply: Done,
  },
  endSessions: {
    summary: 'End all of a person’s sessions, but for the caller’s present one',
    method: 'DELETE',
    path: '/users/:id/sessions',
    roles: 'signedIn',
    params: ById,
    reply: Done,
  },
  issueClaimCode: {
    summary: 'Make a one-time code that hands an account to the Google account that enters it',
    method: 'POST',
    path: '/users/:id/claim-code',
    roles: ['admin'],
    params: ById,
    reply: z.object({ code: z.string(), expiresAt: Instant }),
  },
  claim: {
    summary: 'Give up this unused account for the one that a one-time code names; the session goes along',
    method: 'POST',
    path: '/me/claim',
    roles: 'signedIn',
    body: z.object({ code: EnrolmentCode }),
    reply: User,
  },
  setRole: {
    summary: 'Change a person’s role',
    method: 'PUT',
    path: '/users/:id/role',
    roles: ['admin'],
    params: ById,
    body: z.object({ role: Role }),
    reply: Done,
  },
  grantRole: {
    summary: 'Give a role to an e-mail address, now or at its first sign-in',
    method: 'PUT',
    path: '/role-grants',
    roles: ['admin'],
    body: RoleGrant,
    reply: z.object({ outcome: z.enum(['applied', 'waiting']) }),
  },
  waitingGrants: {
    summary: 'Roles that wait for a first sign-in',
    method: 'GET',
    path: '/role-grants',
    roles: ['admin'],
    query: PageQuery,
    reply: pageOf(RoleGrant.extend({ id: Id })),
  },
  withdrawGrant: {
    summary: 'Withdraw a waiting role',
    method: 'DELETE',
    path: '/role-grants/:id',
    roles: ['admin'],
    params: ById,
    reply: Done,
  },
});
