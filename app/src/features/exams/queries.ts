import { exams } from '@online-classes/contract';
import { usePages, useRead } from '../../core/queries';

export const examList = (when: 'current' | 'past') => [exams.list, { query: { when, limit: 20 } }] as const;

export const useExams = (when: 'current' | 'past') => usePages(...examList(when));

export const useExam = (id: string, refetchInterval: number | false = false) =>
  useRead(exams.get, { params: { id } }, { refetchInterval });
