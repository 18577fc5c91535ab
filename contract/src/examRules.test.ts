import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toInstant } from './core/time';
import { latestAnswers, markQuestion, percentileIn, rankIn, scorePaper, summarise } from './examRules';

/** Scores a paper given as [marks, what the student did] pairs. */
function score(questions, negativeMarks) {
  const section = {
    marking: { negativeMarks },
    questions: questions.map(([marks], id) => ({ id: `q${id}`, marks, key: { options: [0] } })),
  };
  const responses = { right: { options: [0] }, wrong: { options: [1] }, skipped: null };
  const answers = questions.map(([, did], id) => ({
    questionId: `q${id}`,
    deviceId: 'phone',
    counter: 1,
    response: responses[did],
  }));
  return scorePaper([section], answers);
}

const withShuffle = (lists) =>
  lists.chain((list) => fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })));

const tallyOf = (scores) => scores.map((each) => ({ score: each, students: 1 }));

test('marks are exact, and the floor applies only to the total', () => {
  const [right, wrong] = [
    [1, 'right'],
    [1, 'wrong'],
  ];
  expect(score([right, wrong, wrong], 0.33).score).toBe(0.34);
  expect(score([wrong, wrong, right], 0.33).score).toBe(0.34);
  expect(score([wrong, [4, 'skipped']], 1)).toEqual({
    score: 0,
    correct: 0,
    partial: 0,
    wrong: 1,
    unanswered: 1,
  });
});

test('a score is the sum worked out in whole hundredths, in any order of questions', () => {
  const questions = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 999 }), fc.constantFrom('right', 'wrong', 'skipped')),
    { maxLength: 60 },
  );
  fc.assert(
    fc.property(withShuffle(questions), fc.nat(300), ([paper, shuffled], penalty) => {
      const total = paper.reduce(
        (sum, [marks, did]) => sum + { right: marks, wrong: -penalty, skipped: 0 }[did],
        0,
      );
      const inMarks = shuffled.map(([marks, did]) => [marks / 100, did]);
      expect(score(inMarks, penalty / 100).score).toBe(Math.max(0, total) / 100);
    }),
  );
});

test('the standing answers do not depend on the order of arrival', () => {
  const tap = fc.record({
    questionId: fc.constantFrom('q1', 'q2'),
    deviceId: fc.constantFrom('phone', 'tablet'),
    stampedAt: fc.nat(5).map(toInstant),
  });
  const taps = fc.array(tap).map((all) => all.map((each, counter) => ({ ...each, counter })));
  fc.assert(
    fc.property(
      withShuffle(taps),
      ([inOrder, shuffled]) => void expect(latestAnswers(shuffled)).toEqual(latestAnswers(inOrder)),
    ),
  );
});

test('tied scores share a rank, and the next rank is skipped', () => {
  const scores = [9, 7, 7, 2];
  expect(scores.map((each) => rankIn(tallyOf(scores), each))).toEqual([1, 2, 2, 4]);
  expect(summarise(tallyOf(scores))).toEqual({ sat: 4, average: 6.25, top: 9 });
});

test('a rank is the first place of that score in the sorted list', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20), { minLength: 1 }), (scores) => {
      const sorted = scores.toSorted((a, b) => b - a);
      for (const each of scores) expect(rankIn(tallyOf(scores), each)).toBe(sorted.indexOf(each) + 1);
    }),
  );
});

test('a percentile counts those at or below the score', () => {
  const tally = [
    { score: 10, students: 37_000 },
    { score: 50, students: 244 },
    { score: 90, students: 4082 },
  ];
  expect(percentileIn(tally, 50).toFixed(7)).toBe('90.1224411');
});

const someOptions = fc.uniqueArray(fc.nat(3), { minLength: 1 });

test('JEE Advanced gives +4 for all, +1 for each right option when none is wrong, and −2 otherwise', () => {
  const bits = (options) => options.reduce((all, option) => all | (1 << option), 0);
  fc.assert(
    fc.property(someOptions, someOptions, (key, chosen) => {
      const mark = (partialMarks, options) =>
        markQuestion({ marks: 4, key: { options: key } }, { negativeMarks: 2, partialMarks }, { options })
          .earned;
      const [all, anyWrong] = [bits(chosen) === bits(key), (bits(chosen) & ~bits(key)) !== 0];
      expect(mark(1, chosen)).toBe(all ? 4 : anyWrong ? -2 : chosen.length);
      expect(mark(1, [...chosen, ...chosen])).toBe(mark(1, chosen));
      expect(mark(0, chosen)).toBe(all ? 4 : -2);
    }),
  );
});

test('a number is right from one end of its range to the other, and an option never is', () => {
  const hundredths = fc.integer({ min: -20, max: 20 });
  fc.assert(
    fc.property(hundredths, fc.nat(10), hundredths, (from, width, given) => {
      const question = {
        marks: 4,
        key: { options: [], range: { from: from / 100, to: (from + width) / 100 } },
      };
      const mark = (response) =>
        markQuestion(question, { negativeMarks: 1, partialMarks: 1 }, response).earned;
      expect(mark({ value: given / 100 })).toBe(given >= from && given <= from + width ? 4 : -1);
      expect(mark({ options: [0] })).toBe(-1);
    }),
  );
});

test('a second answer costs nobody, a bonus pays everybody, and a dropped question counts for nobody', () => {
  fc.assert(
    fc.property(someOptions, someOptions, fc.option(someOptions), (key, second, chosen) => {
      const mark = (changes) =>
        markQuestion(
          { marks: 4, key: { options: key }, ...changes },
          { negativeMarks: 2, partialMarks: 1 },
          chosen && { options: chosen },
        ).earned;
      expect(mark({ otherKeys: [{ options: second }] })).toBe(
        Math.max(mark(), mark({ key: { options: second } })),
      );
      expect([mark({ ruling: 'bonus' }), mark({ ruling: 'dropped' })]).toEqual([4, 0]);
    }),
  );
});
