import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blocksOf, spansOf, strayTexIn, texIn } from './richText';

const raw = String.raw;

test.each([
  [raw`$x$, \(y\) and \ce{H2O}`, ['x', 'y', raw`\ce{H2O}`]],
  [raw`$$a$$ \[b\]`, [raw`\displaystyle a`, raw`\displaystyle b`]],
  [raw`$ \frac{1}{2} $`, [raw`\frac{1}{2}`]],
  ['A pen costs $5 and a book $12.', []],
  ['If P $ Q means P is the father of Q, then A $ B means ____', []],
  [raw`P\$Q and R\$S`, []],
])('the formulas of %s', (text, tex) => expect(texIn([text])).toEqual(tex));

test('LaTeX outside a formula is found, and a path or an escape is not taken for it', () => {
  expect(strayTexIn([raw`Half is $\frac{1}{2}`])).toEqual([raw`\frac{1}{2}`]);
  expect(strayTexIn([raw`C:\Users\pictures and printf("\n")`])).toEqual([]);
});

test('rows between bars make a table, and a modulus does not', () => {
  const [table, line] = blocksOf('| a | $|x|$ |\n|---|---|\n| 1 | 2 |\n|x| + |y|');
  expect(table.rows.map(({ length }) => length)).toEqual([2, 2]);
  expect(line).toEqual({ line: [{ text: '|x| + |y|' }] });
});

test('splitting a text into spans loses none of it', () => {
  const pieces = fc.constantFrom(
    '$',
    '$$',
    '\\',
    '\\(',
    '\\)',
    '\\[',
    '\\]',
    '\\ce{',
    '}',
    'x',
    '1',
    ' ',
    '\n',
  );
  fc.assert(
    fc.property(
      fc.string({ unit: pieces }),
      (text) =>
        void expect(
          spansOf(text)
            .map((span) => span.text)
            .join(''),
        ).toBe(text),
    ),
  );
});
