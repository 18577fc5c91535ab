import type {
  AttemptState,
  Choice,
  DeviceAnswer,
  LateStatus,
  Marking,
  Pictures,
  Question,
} from '@online-classes/contract';
import type { Generated, JSONColumnType } from 'kysely';

export interface ExamTables {
  exams: {
    id: string;
    title: string;
    durationMin: number;
    opensAt: string;
    closesAt: string;
    stopsAtClose: boolean;
    holdsScores: boolean;
    published: boolean;
    released: Generated<boolean>;
    questionCount: number;
    maxScore: number;
    revision: number;
    editorId: string;
  };
  examBatches: { examId: string; batchId: string };
  examSections: {
    examId: string;
    id: string;
    position: number;
    title: string;
    marking: JSONColumnType<Marking>;
  };
  questions: {
    examId: string;
    id: string;
    sectionId: string;
    position: number;
    kind: Question['kind'];
    text: string;
    options: JSONColumnType<Question['options']>;
    key: JSONColumnType<Choice>;
    marks: number;
    solution: string;
    pictures: JSONColumnType<Pictures>;
  };
  attempts: {
    id: Generated<string>;
    examId: string;
    studentId: string;
    batchId: string;
    deviceIds: string[];
    startedAt: string;
    deadlineAt: string;
    state: Generated<AttemptState>;
    submittedAt: string | null;
    score: number | null;
    correct: number | null;
    wrong: number | null;
    unanswered: number | null;
  };
  answers: {
    attemptId: string;
    questionId: string;
    deviceId: string;
    response: JSONColumnType<Choice | null>;
    counter: number;
    stampedAt: string;
  };
  lateDeliveries: {
    id: Generated<string>;
    attemptId: string;
    deviceId: string;
    inTime: JSONColumnType<DeviceAnswer[]>;
    tooLate: JSONColumnType<DeviceAnswer[]>;
    receivedAt: string;
    status: LateStatus;
  };
  scoreTallies: { examId: string; batchId: string; score: number; students: number };
}
