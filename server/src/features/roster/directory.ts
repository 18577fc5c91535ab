import { randomUUID } from 'node:crypto';
import type { Role } from '@online-classes/contract';
import type { Db } from '../../core/db/database';
import type { Contact, RosterRow } from './reading';

export interface Known extends Contact {
  id: string;
  role: Role | null;
  rollNumber: string | null;
  emailVouched: boolean;
  signedIn: boolean;
}

export const folded = (text: string) =>
  text
    .toLowerCase()
    .replace(/[\s.]+/g, ' ')
    .trim();

const agree = (one: string | null, other: string | null) => !one || !other || folded(one) === folded(other);
const equal = (one: string | null, other: string | null) => Boolean(one && other) && agree(one, other);
const firstWord = (name: string) => folded(name).split(' ')[0];

export type Directory = Awaited<ReturnType<typeof loadDirectory>>;

/** Everyone whom the institute knows, and whom a roster adds, found as an office would recognise them. */
export async function loadDirectory(db: Db) {
  const index = new Map<string, Set<Known>>();
  const keysOf = ({ name, phone, email, rollNumber }: Contact & { rollNumber?: string | null }) =>
    [name, phone, email, rollNumber].flatMap((value, kind) => (value ? `${kind} ${folded(value)}` : []));
  const resembling = (contact: Contact) => [
    ...new Set(keysOf(contact).flatMap((key) => [...(index.get(key) ?? [])])),
  ];
  function file(person: Known) {
    for (const key of keysOf(person)) index.set(key, (index.get(key) ?? new Set()).add(person));
    return person;
  }

  const stored = await db
    .selectFrom('users')
    .select((eb) => [
      'id',
      'role',
      'name',
      'phone',
      'email',
      'rollNumber',
      'emailVouched',
      eb('googleSub', 'is not', null).$castTo<boolean>().as('signedIn'),
    ])
    .execute();
  stored.forEach(file);

  /** Someone who has signed in with this address, and whose name or lack of a role does not say otherwise. */
  const ownsAddress = (person: Known, { name, email }: Contact, role: Role) =>
    person.signedIn &&
    person.emailVouched &&
    person.email === email &&
    (person.role ?? role) === role &&
    (!name || firstWord(person.name) === firstWord(name));

  return {
    file,
    add: (role: Role) => ({
      id: randomUUID(),
      role,
      name: '',
      phone: null,
      email: null,
      rollNumber: null,
      emailVouched: false,
      signedIn: false,
    }),
    holdersOf: (email: string) =>
      resembling({ name: '', phone: null, email }).filter((person) => person.email === email),

    /** Siblings share a phone and an address, and batches may each count rolls from 1, so no one fact is enough. */
    findStudent(row: RosterRow, inSameBatch: (person: Known) => boolean) {
      const near = resembling(row);
      const match = near.find((person) => {
        if (person.role !== 'student') return false;
        const [name, roll] = [equal(person.name, row.name), equal(person.rollNumber, row.rollNumber)];
        const contact = equal(person.phone, row.phone) || equal(person.email, row.email);
        if (!name) return roll && contact && inSameBatch(person);
        if (contact) return true;
        const noneDiffers =
          agree(person.phone, row.phone) &&
          agree(person.email, row.email) &&
          agree(person.rollNumber, row.rollNumber);
        return roll ? noneDiffers || inSameBatch(person) : noneDiffers && inSameBatch(person);
      });
      return match ?? near.find((person) => ownsAddress(person, row, 'student'));
    },

    findParent(parent: Contact, isLinked: (person: Known) => boolean) {
      const near = resembling(parent);
      const match = near.find((person) => {
        const contact = equal(person.phone, parent.phone) || equal(person.email, parent.email);
        return person.role === 'parent' && (isLinked(person) || (contact && agree(person.name, parent.name)));
      });
      return match ?? near.find((person) => ownsAddress(person, parent, 'parent'));
    },
  };
}
