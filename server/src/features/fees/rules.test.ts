import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { financialYear, gstIn, shareOut } from './rules';

test('a concession is shared out exactly, and no share exceeds its instalment', () => {
  const amount = fc.oneof(
    fc.integer({ min: 1, max: 1e9 }),
    fc.integer({ min: 1, max: 1e5 }).map((rupees) => rupees * 100),
  );
  fc.assert(
    fc.property(fc.array(amount, { minLength: 1, maxLength: 36 }), amount, (weights, asked) => {
      const total = Math.min(asked, sum(weights));
      const shares = shareOut(total, weights);
      expect(sum(shares)).toBe(total);
      expect(shares.every((share, index) => share >= 0 && share <= weights[index])).toBe(true);
    }),
  );
});

test('taxable value and taxes add up to what was paid', () => {
  expect(gstIn(118_000, true)).toMatchObject({
    taxableMinor: 100_000,
    taxes: [{ amountMinor: 9000 }, { amountMinor: 9000 }],
  });
  fc.assert(
    fc.property(fc.nat(1e9), fc.boolean(), (paid, sameState) => {
      const { taxableMinor, taxes } = gstIn(paid, sameState);
      expect(taxableMinor + sum(taxes.map(({ amountMinor }) => amountMinor))).toBe(paid);
      expect(Math.abs(taxableMinor - paid / 1.18)).toBeLessThanOrEqual(1);
    }),
  );
});

test('the financial year turns at midnight on 1 April in India', () => {
  expect(['2027-03-31T18:29:59Z', '2027-03-31T18:30:00Z'].map(financialYear)).toEqual(['26-27', '27-28']);
});
