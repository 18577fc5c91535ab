import type {
  AnswerKey,
  AttemptState,
  DeviceAnswer,
  Formulas,
  LateStatus,
  Marking,
  Pictures,
  PresetName,
  Question,
  Rescoring,
  StudentResponse,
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
    pdfId: string | null;
    preset: PresetName | null;
    onPaper: Generated<boolean>;
    rescorings: JSONColumnType<Rescoring[], string | undefined>;
  };
  examFormulas: { examId: string; formulas: JSONColumnType<Formulas> };
  extraTimes: { examId: string; studentId: string; minutes: number };
  masteredQuestions: { attemptId: string; questionId: string };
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
    key: JSONColumnType<AnswerKey>;
    marks: number;
    solution: string;
    pictures: JSONColumnType<Pictures>;
    solutionPictures: JSONColumnType<Pictures, string | undefined>;
    otherKeys: JSONColumnType<AnswerKey[], string | undefined>;
    ruling: 'bonus' | 'dropped' | null;
    subject: Generated<string>;
    chapter: Generated<string>;
    numberInFile: number | null;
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
    partial: Generated<number>;
    wrong: number | null;
    unanswered: number | null;
  };
  answers: {
    attemptId: string;
    questionId: string;
    deviceId: string;
    response: JSONColumnType<StudentResponse | null>;
    counter: number;
    stampedAt: string;
    seconds: Generated<number>;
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
  scoreTallies: { examId: string; batchId: string | null; score: number; students: number };
}
