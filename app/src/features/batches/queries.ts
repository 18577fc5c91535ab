import { batches } from '@online-classes/contract';
import { usePages, useRead } from '../../core/queries';

export const useBatch = (id = '') => useRead(batches.get, { params: { id } }, { enabled: id !== '' });

export const myBatches = [batches.list, { query: {} }] as const;

export const useMyBatches = () => usePages(...myBatches);
