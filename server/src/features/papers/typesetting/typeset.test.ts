import { glyphsOf } from '@online-classes/contract';
import svgpath from 'svgpath';
import { expect, test } from 'vitest';
import { typeset } from './typeset';

const raw = String.raw;
const piecesOf = (tex) => typeset([tex]).formulas.drawings[0].pieces;

test.each([
  raw`\frac{-b \pm \sqrt{b^2-4ac}}{2a}`,
  raw`\ce{N2 + 3H2 <=>[heat] 2NH3}`,
  raw`\overrightarrow{ABCD} \overline{xyz}`,
  raw`\begin{array}{|c|c|}\hline a & b \\ \hline\end{array}`,
  raw`\left\{\begin{matrix}1\\2\\3\\4\\5\end{matrix}\right]`,
  raw`\boxed{\cancel{x}}`,
])('all the ink of %s lies within its box', (tex) => {
  const { outlines, drawings } = typeset([tex]).formulas;
  const overhangs = [];
  for (const piece of drawings[0].pieces)
    for (const { outline, x, y, scale } of glyphsOf(piece))
      svgpath(outlines.find(({ id }) => id === outline).path)
        .scale(scale)
        .translate(x, y)
        .iterate(
          (_, index, left, up) =>
            void (
              index > 0 && overhangs.push(-left, left - piece.width, up - piece.ascent, -up - piece.depth)
            ),
        );
  expect(Math.abs(Math.max(...overhangs))).toBeLessThan(100);
});

test('a long formula can break at its operators, and keeps its spaces', () => {
  const width = (tex) => piecesOf(tex).reduce((sum, piece) => sum + piece.width, 0);
  expect(piecesOf('a = b + c')).toHaveLength(3);
  expect(width(raw`a \qquad b`) - width('ab')).toBeCloseTo(2000, -1);
});

test('Hindi is left to the device’s font, and a percent sign hides nothing', () => {
  expect(piecesOf(raw`\text{वेग}`)[0].words).toMatchObject([{ text: 'वेग' }]);
  expect(piecesOf('5% x').flatMap(glyphsOf)).toHaveLength(3);
});

test('what will not draw is named, and spoils no other formula', () => {
  const { failures, formulas } = typeset([raw`\frac{1}{`, raw`\href{x}{y}`, raw`\def\a{\a}\a`, 'x']);
  expect(failures.map(({ reason }) => reason)).toEqual([
    'Missing close brace',
    raw`Undefined control sequence \href`,
    raw`Undefined control sequence \def`,
  ]);
  expect(formulas.drawings).toMatchObject([{ tex: 'x' }]);
});
