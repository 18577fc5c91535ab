import type { DoubtState } from '@online-classes/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface DoubtTables {
  doubts: {
    id: string;
    studentId: string;
    batchId: string;
    subject: string;
    text: string;
    state: DoubtState;
    createdAt: string;
    activeAt: string;
    waitingSince: string | null;
    flagged: Generated<boolean>;
  };
  doubtReplies: {
    id: string;
    doubtId: string;
    position: GeneratedAlways<number>;
    authorId: string;
    text: string;
    createdAt: string;
  };
}
