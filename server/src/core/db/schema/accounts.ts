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
    disabled: Generated<boolean>;
    createdAt: string;
    erasedAt: string | null;
  };
  sessions: {
    id: Generated<string>;
    tokenHash: Buffer;
    userId: string;
    system: string | null;
    browser: string | null;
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
