import fc from 'fast-check';
import { expect, test } from 'vitest';
import { paiseIn, rupees } from './money';

test('money reads in lakhs and crores, with paise only when there are some', () => {
  expect([12_500_000, 1_000_000_000, 9950, 0, -100_000].map(rupees)).toEqual([
    '₹1,25,000',
    '₹1,00,00,000',
    '₹99.50',
    '₹0',
    '−₹1,000',
  ]);
});

test.each(['125000', '1,25,000', '125,000.00', 'Rs. 1,25,000/-', '₹ 1 25 000'])(
  '%s is one amount',
  (typed) => {
    expect(paiseIn(typed)).toBe(12_500_000);
  },
);

test.each(['', '12,50', '1.234', '-5', '1e3', 'five'])('"%s" is not guessed at', (typed) =>
  expect(paiseIn(typed)).toBeNaN(),
);

test('any amount reads back to the paisa', () => {
  fc.assert(fc.property(fc.nat(1_000_000_000), (paise) => paiseIn(rupees(paise)) === paise));
});
