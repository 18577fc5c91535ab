import { classes } from '@online-classes/contract';
import { usePages, useRead } from '../../core/queries';

export const classList = (when: 'live' | 'upcoming' | 'past', batchId?: string) =>
  [classes.list, { query: { when, batchId, limit: 20 } }] as const;

export const useClasses = (...which: Parameters<typeof classList>) => usePages(...classList(...which));

export const useClass = (id: string) => useRead(classes.get, { params: { id } });

export const useHands = (id: string) => usePages(classes.hands, { params: { id }, query: {} });
