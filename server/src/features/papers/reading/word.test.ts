import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { claimingSize } from '../../../../test/factories/files';
import {
  aWordFile,
  MATHTYPE,
  numbered,
  paragraph,
  picture,
  styled,
  table,
} from '../../../../test/factories/word';
import { outlineOf } from '../../../../test/papers';
import { readPaper } from './read';

const OPTIONS = [paragraph('(A) p (B) q'), paragraph('Ans: A')];
const read = (...blocks) => outlineOf(aWordFile(blocks, { 'old.wmf': Buffer.from('x') }));

test('options in a table are options, and a table of data stays one', async () => {
  expect(
    await read(
      numbered('See'),
      table(['x', 'y'], ['1', '2']),
      paragraph('Which?'),
      table(['(a)', 'p', '(b)', 'q'], ['(c)', 'r', '(d)', 's']),
      paragraph('Ans. (d)'),
    ),
  ).toEqual(['See\n| x | y |\n| 1 | 2 |\nWhich? | p, q, r, s | D']);
});

test('a paper that is laid out in a table is read, with or without headings', async () => {
  const outline = ['One? | p, q | B', 'Two? | r, s | A'];
  expect(await read(table(['1', 'One?\n(A) p\n(B) q\nAns: B'], ['2', 'Two?\n(A) r\n(B) s\nAns: A']))).toEqual(
    outline,
  );
  expect(
    await read(table(['Question', 'A', 'B', 'Answer'], ['One?', 'p', 'q', 'B'], ['Two?', 'r', 's', 'A'])),
  ).toEqual(outline);
});

test('superscripts, subscripts and underlining keep their meaning', async () => {
  const [up, down] = ['superscript', 'subscript'].map(
    (place) => (text) => styled(`<w:vertAlign w:val="${place}"/>`, text),
  );
  expect(
    await read(
      numbered('10', up('-3'), ' H', down('2'), 'O e', up('x'), ' ', styled('<w:u w:val="single"/>', 'fast')),
      ...OPTIONS,
    ),
  ).toEqual([String.raw`10⁻³ H₂O e\({}^{\text{x}}\) \(\underline{\text{fast}}\) | p, q | A`]);
});

test('what cannot be converted is flagged on its own question', async () => {
  const drawn = '<w:r><w:pict><v:line/></w:pict></w:r>';
  expect(
    await read(
      ...[MATHTYPE, picture('old.wmf'), drawn, ''].flatMap((object) => [
        numbered('Find ', object),
        ...OPTIONS,
      ]),
    ),
  ).toEqual([
    'Find [?] | p, q | A | mathtype_object',
    'Find | p, q | A | picture_left_out',
    'Find | p, q | A | object_left_out',
    'Find | p, q | A',
  ]);
});

test('each picture stays with its question, option or solution', async () => {
  const media = Object.fromEntries(['q', 'a', 'b', 's'].map((name) => [`${name}.png`, Buffer.from(name)]));
  const blocks = [
    numbered(picture('q.png')),
    paragraph('(A) ', picture('a.png'), ' (B) ', picture('b.png')),
    paragraph('Sol. (B) ', picture('s.png')),
  ];
  const { questions, pictures } = await readPaper({ name: '', bytes: aWordFile(blocks, media) });
  expect(questions).toMatchObject([
    {
      pictures: [0],
      options: [{ pictures: [1] }, { pictures: [2] }],
      solutionPictures: [3],
      key: { options: [1] },
      warnings: [],
    },
  ]);
  expect(Buffer.concat(pictures).toString()).toBe('qabs');
});

test('a file that is cut short, or that unpacks to gigabytes, is refused', async () => {
  const file = aWordFile(OPTIONS, { 'huge.png': randomBytes(2e6) });
  await expect(outlineOf(file.subarray(0, -40))).toBeRefused('file_damaged');
  await expect(outlineOf(claimingSize(file, 2e9))).toBeRefused('file_unpacks_too_large');
});
