import type { SubmissionState } from '@online-classes/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface AssignmentTables {
  assignments: {
    id: string;
    batchId: string;
    title: string;
    brief: string;
    dueAt: string;
    maxMarks: number;
    createdAt: string;
  };
  submissionTallies: { assignmentId: string; toGrade: number; graded: number };
  submissions: {
    id: Generated<string>;
    assignmentId: string;
    studentId: string;
    deliveryIds: string[];
    version: GeneratedAlways<number>;
    submittedAt: string;
    pressedAt: string;
    late: boolean;
    state: SubmissionState;
    marks: number | null;
    feedback: Generated<string>;
  };
}
