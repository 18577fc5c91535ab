import { maxScoreOf, PRESETS, questionsOf } from '@online-classes/contract';
import { inPattern, withImported } from './layout';
import { withTitles } from './usePresets';
import { blankExam, blankQuestion, isWritten } from './values';

const blank = (preset) => inPattern(preset, blankExam(0).details.sections);

const imported = (count, facts) =>
  Array.from({ length: count }, () => ({
    ...blankQuestion(),
    text: 'Why?',
    marks: undefined,
    section: '',
    warnings: [],
    ...facts,
  }));

const outline = (sections) =>
  sections.map(({ title, questions }) => `${title} ${questions.filter(isWritten).length}`);

test.each([
  ['jeeMain', 75, 300],
  ['neet', 180, 720],
  ['ssc', 100, 200],
])('%s has %i questions and %i marks', (name, count, marks) => {
  const questions = questionsOf(blank(PRESETS[name]));
  expect([questions.length, maxScoreOf(questions)]).toEqual([count, marks]);
});

test.each([
  ['a whole paper, in order', imported(75), ['Physics 25', 'Chemistry 25', 'Mathematics 25']],
  [
    'named subjects',
    [...imported(2, { subject: 'Maths' }), ...imported(3, { subject: 'phy' })],
    ['Physics 3', 'Chemistry 0', 'Mathematics 2'],
  ],
  ['one subject’s file', imported(25), ['Physics 0', 'Chemistry 25', 'Mathematics 0']],
  [
    'a paper of another shape',
    [...imported(30, { section: 'A' }), ...imported(5, { section: 'B' })],
    ['A 30', 'B 5'],
  ],
])('a pattern takes %s, and loses no question', (_, questions, expected) => {
  const sections = blank(PRESETS.jeeMain);
  expect(outline(withImported(sections, sections[1], questions, PRESETS.jeeMain))).toEqual(expected);
});

test('a pattern with Hindi titles takes subjects that are named in either language', () => {
  const preset = withTitles(PRESETS.jeeMain, {
    Physics: 'भौतिकी',
    Chemistry: 'रसायन विज्ञान',
    Mathematics: 'गणित',
  });
  const questions = ['Maths', 'गणित', 'भौतिक विज्ञान'].flatMap((subject) => imported(1, { subject }));
  const sections = blank(preset);
  expect(outline(withImported(sections, sections[0], questions, preset))).toEqual([
    'भौतिकी 1',
    'रसायन विज्ञान 0',
    'गणित 2',
  ]);
});

test('a pattern never renumbers the answer grid of a PDF', () => {
  const questions = ['numeric', 'multiple', 'single'].flatMap((kind) => imported(1, { kind }));
  const sections = [{ ...blankExam(0).details.sections[0], questions }];
  const laidOut = inPattern(PRESETS.jeeAdvanced, sections, { keepsOrder: true });
  expect(questionsOf(laidOut).map(({ id }) => id)).toEqual(questions.map(({ id }) => id));
});
