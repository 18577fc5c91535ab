import { parents } from '@online-classes/contract';
import { PARENTS } from './callers';

export const rows = [[parents.myLinks, PARENTS]];
