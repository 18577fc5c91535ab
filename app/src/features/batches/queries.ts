import { batches } from '@online-classes/contract';
import { usePages, useRead } from '../../core/queries';

export const useBatch = (id = '') => useRead(batches.get, { params: { id } }, { enabled: id !== '' });

export const useMyBatches = () => usePages(batches.list, { query: {} });
