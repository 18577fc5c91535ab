import { isSavable } from '@online-classes/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outlineOf } from '../../../../test/papers';
import { readPaper } from './read';

const TWO = '1. First?\n(A) p (B) q\n2. Second?\n(A) r (B) s\n';
const TWO_READ = ['First? | p, q | B', 'Second? | r, s | A'];

test.each([
  ['Aiken', 'First?\nA. p\nB. q\nANSWER: B\nSecond?\nA)r\nB)s\nANSWER: A', TWO_READ],
  ['keys on the options’ line', 'Q1 First? a) p b) q Ans: b\nQ.2: Second?\n[A] r [B] s [Ans. A]', TWO_READ],
  [
    'steps before a numerical question',
    '1. Do this.\n(i) Add\n(ii) Halve\nWhat is left?\nAns: 2',
    ['Do this.\n(i) Add\n(ii) Halve\nWhat is left? | 2'],
  ],
  [
    'labels in words',
    'Question: First?\nOption A: p\nOption B: q\nCorrect Answer: B Explanation: so\n\nQ: Second?\nOption 1: r\nOption 2: s\nAns: 1',
    TWO_READ,
  ],
  ['bare numbers and mixed case', '1 First?\nA) p\nb) q\nAns B\n2 Second?\nA) r\nB) s\nAns A', TWO_READ],
  ['starred keys', '1. First?\na) p\n*b) q\n2. Second?\n*a) r\nb) s', TWO_READ],
  ['a key with a title', `${TWO}Unit Test 3 - Answer Key\n1. B) q\n2. A) r`, TWO_READ],
  ['a key that runs across', `${TWO}Answer Key:\nQ.No\t1\t2\nAns\tB\tA`, TWO_READ],
  ['a key on one line', `${TWO}Answers: 1-b, 2-a`, TWO_READ],
  ['a key with no heading', `${TWO}\n1. (b) 2. (a)`, TWO_READ],
  ['a key in columns', `${TWO}ANSWER KEY\n| Q | Ans |\n| 1 | B |\n| 2 | A |`, TWO_READ],
  ['a key and then solutions', `${TWO}Key\n1. B\n2. A\nSolutions\n1. (B) Because\n2. (A) Since`, TWO_READ],
  [
    'a key after each part',
    '1. First one, is it?\n(A) p (B) q\nAnswers\n1. B\nPart B\n1. Second one, is it?\n(A) r (B) s\nAnswers\n1. A',
    ['First one, is it? | p, q | B', 'Second one, is it? | r, s | A'],
  ],
  ['Hindi labels', 'प्रश्न १. राजधानी?\n(क) आगरा (ख) दिल्ली\nउत्तर: (ख)', ['राजधानी? | आगरा, दिल्ली | B']],
  [
    'two columns read downwards',
    '1. Which?\n(a) p (c) r\n(b) q (d) s\nAns. (c) r',
    ['Which? | p, q, r, s | C'],
  ],
  [
    'initials',
    '1. Who?\nA. B. R. Ambedkar\nB. C. V. Raman\nC. K. D. Jadhav\nD. E. V. Ramasamy\nAns: A',
    ['Who? | B. R. Ambedkar, C. V. Raman, K. D. Jadhav, E. V. Ramasamy | A'],
  ],
  [
    'options that name options',
    '1. Assertion (A): x. Reason (R): y.\n(A) Both (A) and (R)\n(B) Only (R)\n(C) Neither (A) nor (B)\nAns: C',
    ['Assertion (A): x. Reason (R): y. | Both (A) and (R), Only (R), Neither (A) nor (B) | C'],
  ],
  [
    'lists to match',
    '1. Match\nA. Iron (i) Fe\nB. Tin (ii) Sn\n(1) A-i, B-ii (2) A-ii, B-i\nAnswer (1)',
    ['Match\nA. Iron (i) Fe\nB. Tin (ii) Sn | A-i, B-ii, A-ii, B-i | A'],
  ],
  [
    'values',
    '1. Speed?\n2.5 kg moves.\nAns: 9.8 m/s\n2. Heat?\nAns: -14.6\n3. Root?\nAnswer - 1.41 to 1.42',
    ['Speed?\n2.5 kg moves. | 9.8', 'Heat? | -14.6', 'Root? | 1.41 to 1.42'],
  ],
  [
    'numbered instructions',
    `Instructions\n1. Answer all.\n2. No phones.\n${TWO}Key\n1 B 2 A`,
    [...TWO_READ, 'text_left_out: Instructions 1. Answer all. 2. No phones.'],
  ],
  [
    'a passage',
    `Directions (Q. 1-2): Read this.\n${TWO}Key\n1 B 2 A`,
    TWO_READ.map((line) => `Directions (Q. 1-2): Read this.\n${line}`),
  ],
])('reads %s', async (_, text, outline) => expect(await outlineOf(text)).toEqual(outline));

test.each([
  ['a key past the options', '1. One?\n(A) p (B) q\nAns: D', ['One? | p, q | key_unreadable']],
  ['a letter that is not its text’s', '1. One?\n(A) p (B) q\nAns: (A) q', ['One? | p, q | key_unreadable']],
  ['a power of ten', '1. One?\nAns: 3 x 10^8', ['One? | key_unreadable | options_missing']],
  [
    'a dash that may be a minus',
    '1. One?\nAns:-5\n2. Two?\n(1) p (2) q\nAns-2',
    ['One? | key_unreadable | options_missing', 'Two? | p, q | B'],
  ],
  [
    'two keys',
    '1. One?\n(A) p (B) q\nAns: A\nKey\n1. B\n7. C',
    ['One? | p, q | keys_disagree', 'key_without_question: 7 C'],
  ],
  [
    'a missing number',
    '1. One?\n(A) p (B) q\n3. Three?\n(A) p (B) q',
    ['One? | p, q | key_missing', 'Three? | p, q | key_missing', 'number_skipped: 2'],
  ],
  [
    'a footer',
    '1. One?\n(A) p\n(B) q\nPage 1 of 2\nAns: A',
    ['One? | p, q\nPage 1 of 2 | A | text_after_options'],
  ],
  [
    'bad LaTeX',
    '1. $\\foo$ or $\\frac{1}{2}?\nAns: 1',
    ['$\\foo$ or $\\frac{1}{2}? | 1 | formula_invalid | formula_unclosed'],
  ],
])('warns of %s, and guesses nothing', async (_, text, outline) =>
  expect(await outlineOf(text)).toEqual(outline),
);

test('headings give sections, subjects and kinds, and numbers may start again under each', async () => {
  const text = `PHYSICS\n${TWO}Sol. Think.\nChapter: Units\nCHEMISTRY\nSection B (one or more correct)\n${TWO}Answer Key\nPhysics\n1. A 2. B\nChemistry\n1. B 2. A,B`;
  const { questions } = await readPaper({ name: '', bytes: Buffer.from(text) });
  expect(questions).toMatchObject([
    { section: 'PHYSICS', subject: 'Physics', kind: 'single', key: { options: [0] } },
    { solution: 'Think.', chapter: 'Units', key: { options: [1] } },
    { subject: 'Chemistry', kind: 'multiple', key: { options: [1] } },
    { kind: 'multiple', key: { options: [0, 1] } },
  ]);
});

test('a paper reads the same in any mix of the usual layouts', async () => {
  const words = fc
    .array(fc.constantFrom('mass', 'बल', '$f(a) + (b)$', '12.5 kg', 'is', 'x'), {
      minLength: 1,
      maxLength: 4,
    })
    .map((all) => all.join(' '));
  const question = fc.record({
    stem: words,
    statements: fc.oneof(fc.constant([]), fc.array(words, { minLength: 2, maxLength: 4 })),
    options: fc.array(words, { minLength: 4, maxLength: 4 }),
    key: fc.nat(3),
  });
  const layout = fc.record({
    number: fc.constantFrom('#.', '#)', 'Q#.', 'Q. #', 'Question #:'),
    labels: fc.constantFrom(
      ['(#)', 'ABCD'],
      ['#)', 'abcd'],
      ['#.', 'ABCD'],
      ['(#)', '1234'],
      ['(#)', 'कखगघ'],
    ),
    between: fc.constantFrom('\n', '\t', '   '),
    answer: fc.constantFrom('Ans: #', 'ANSWER - #', 'Correct option: (#)', null),
    newline: fc.constantFrom('\n', '\r\n', '\n\n'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(question, { minLength: 1, maxLength: 7 }), layout, async (paper, style) => {
      const [brackets, letters] = style.labels;
      const textOf = ({ stem, statements }) =>
        [`Find ${stem}`, ...statements.map((each, index) => `${index + 1}. ${each}`)].join('\n');
      const lines = paper.flatMap((each, index) => [
        `${style.number.replace('#', index + 1)} ${textOf(each)}`,
        each.options
          .map((option, place) => `${brackets.replace('#', letters[place])} ${option}`)
          .join(style.between),
        style.answer?.replace('#', letters[each.key]) ?? '',
      ]);
      if (!style.answer)
        lines.push('Answer key', ...paper.map(({ key }, index) => `${index + 1}. (${letters[key]})`));
      expect(await outlineOf(lines.join('\n').replaceAll('\n', style.newline))).toEqual(
        paper.map((each) => `${textOf(each)} | ${each.options.join(', ')} | ${'ABCD'[each.key]}`),
      );
    }),
    { numRuns: 400 },
  );
});

test('any jumble is read or refused, and a question with no warning is fit to publish', async () => {
  const piece = fc.constantFrom(
    '\n',
    '\n',
    '\n1. ',
    '\n2. ',
    '(A) ',
    '(B) ',
    '(1) ',
    '\nAns: ',
    '\nKey\n',
    '\nSection A\n',
    'B',
    '2',
    '| ',
    'word ',
    '\nSol. ',
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: piece, minLength: 1, maxLength: 40, size: 'max' }), async (text) => {
      const paper = await readPaper({ name: '', bytes: Buffer.from(text) }).catch(
        (error) => void expect(error.code).toBe('paper_has_no_questions'),
      );
      for (const each of paper?.questions.filter(({ warnings }) => warnings.length === 0) ?? [])
        expect(isSavable({ ...each, id: crypto.randomUUID(), marks: 1 }, true)).toBe(true);
    }),
    { numRuns: 500 },
  );
});
