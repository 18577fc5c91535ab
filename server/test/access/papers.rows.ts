import { papers } from '@online-classes/contract';
import { STAFF } from './callers';

export const rows = [
  [papers.read, STAFF, () => ({ body: { text: '1. Two and two?\n(A) 4 (B) 5' } })],
  [papers.template, STAFF, () => ({})],
  [papers.typeset, STAFF, () => ({ body: { tex: ['x^2'] } })],
  [papers.questions, STAFF, () => ({ query: {} })],
];
