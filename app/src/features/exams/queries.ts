import { exams } from '@online-classes/contract';
import { usePages, useRead } from '../../core/queries';

export const useExams = (when: 'current' | 'past') => usePages(exams.list, { query: { when, limit: 20 } });

export const useExam = (id: string, refetchInterval: number | false = false) =>
  useRead(exams.get, { params: { id } }, { refetchInterval });
