import { type Exam, examWindow } from '@online-classes/contract';

export function staffStage(exam: Exam, now: string) {
  if (!exam.published) return 'draft';
  return exam.released ? 'released' : examWindow(exam, now);
}

export function studentStage(exam: Exam, now: string) {
  if (exam.attempt) return exam.attempt.state === 'in_progress' ? 'writing' : 'finished';
  const window = examWindow(exam, now);
  return window === 'closed' ? 'absent' : window;
}
