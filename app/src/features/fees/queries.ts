import { fees, MINUTE, type ReplyOf } from '@online-classes/contract';
import { useRead } from '../../core/queries';

export const useFeeAccount = (id: string) => useRead(fees.account, { params: { id } });

export const useInvoice = (id: string) =>
  useRead(fees.invoice, { params: { id } }, { staleTime: 0, refetchInterval: MINUTE });

export type FullInvoice = ReplyOf<typeof fees.invoice>;
