import { assignments } from '@online-classes/contract';

export const pendingAssignments = [assignments.list, { query: { show: 'pending' } }] as const;
