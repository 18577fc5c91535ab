import { papers } from '@online-classes/contract';
import { OWN_STAFF } from './callers';

const ANY_STAFF = ['otherTeacher', ...OWN_STAFF];

export const rows = [
  [papers.read, ANY_STAFF, () => ({ body: { text: '1. Two and two?\n(A) 4 (B) 5' } })],
  [papers.template, ANY_STAFF, () => ({})],
  [papers.typeset, ANY_STAFF, () => ({ body: { tex: ['x^2'] } })],
  [papers.questions, ANY_STAFF, () => ({ query: {} })],
];
