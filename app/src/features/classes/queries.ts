import { classes } from '@online-classes/contract';
import { usePages, useRead } from '../../core/queries';

export const useClasses = (when: 'live' | 'upcoming' | 'past', batchId?: string) =>
  usePages(classes.list, { query: { when, batchId, limit: 20 } });

export const useClass = (id: string) => useRead(classes.get, { params: { id } });

export const useHands = (id: string) => usePages(classes.hands, { params: { id }, query: {} });
