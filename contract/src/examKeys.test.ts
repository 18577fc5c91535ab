import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseKeys, spellKeys } from './examKeys';

const read = (typed, as) => {
  const keys = parseKeys(typed, as);
  return keys ? spellKeys(keys) : null;
};

test.each(
  Object.entries({
    '(b)': 'B',
    'Option 3': 'C',
    'd, a and c': 'ACD',
    '1,3': 'AC',
    ख: 'B',
    'A/C': 'A or C',
    12: null,
    'A-C': null,
    AA: null,
    none: null,
  }),
)('the options of "%s"', (typed, key) => expect(read(typed, 'options')).toBe(key));

test.each(
  Object.entries({
    '−14.60': '-14.6',
    '.5': '0.5',
    '1,25,000': '125000',
    '२५': '25',
    '2.3-2.4': '2.3 to 2.4',
    '[-2, -3]': '-3 to -2',
    '2,5': null,
    '0,125': null,
    '1/2': null,
    '': null,
  }),
)('the value of "%s"', (typed, key) => expect(read(typed, 'number')).toBe(key));

test('a key reads back as it is spelt', () => {
  const value = fc.integer({ min: -1e7, max: 1e7 }).map((each) => each / 1000);
  const range = fc
    .tuple(value, value)
    .map((ends) => ({ options: [], range: { from: Math.min(...ends), to: Math.max(...ends) } }));
  const options = fc.subarray([0, 1, 2, 3, 4, 5], { minLength: 1 }).map((chosen) => ({ options: chosen }));
  for (const [as, aKey] of Object.entries({ number: range, options }))
    fc.assert(
      fc.property(
        fc.record({ key: aKey, otherKeys: fc.array(aKey, { maxLength: 2 }) }),
        (keys) => void expect(parseKeys(spellKeys(keys), as)).toEqual(keys),
      ),
    );
});
