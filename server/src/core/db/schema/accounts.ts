import type { ParentLink, Role } from '@online-classes/contract';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    googleSub: string | null;
    email: string | null;
    emailVouched: Generated<boolean>;
    name: string;
    phone: string | null;
    rollNumber: string | null;
    role: Role | null;
    enrolmentCode: string;
    createdAt: string;
  };
  sessions: {
    id: Generated<string>;
    tokenHash: Buffer;
    userId: string;
    createdAt: string;
    expiresAt: string;
  };
  roleGrants: { id: Generated<string>; email: string; role: Role };
  parentLinks: {
    id: Generated<string>;
    parentId: string;
    studentId: string;
    status: ParentLink['status'];
    createdAt: string;
  };
  claimCodes: { userId: string; code: string; expiresAt: string };
  guessCounts: { userId: string; guesses: number; since: string };
}
