import { performance } from '@online-classes/contract';
import { usePages, useRead } from '../../core/queries';
import { useInView } from '../../core/useInView';

/** Every classmate's submit moves these figures, so no event announces them: they are read whenever they come into view. */
export const useWhileInView = () => ({ enabled: useInView(), staleTime: 0 });

export const useSummary = (id: string, batchId?: string) =>
  useRead(performance.summary, { params: { id }, query: { batchId } }, useWhileInView());

export const useTests = (id: string, batchId?: string) =>
  usePages(performance.tests, { params: { id }, query: { batchId, limit: 20 } }, useWhileInView());

export const useWork = (id: string, batchId?: string) =>
  usePages(performance.work, { params: { id }, query: { batchId, limit: 10 } }, useWhileInView());
