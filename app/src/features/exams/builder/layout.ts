import {
  type ImportedQuestion,
  type KeyedQuestion,
  type KeyedSection,
  MAX_SECTIONS,
  type Preset,
  type PresetSection,
  type QuestionKind,
  questionsOf,
} from '@online-classes/contract';
import { omit, sum, uniq } from 'es-toolkit';
import { v4 as newId } from 'uuid';
import { blankQuestion, isWritten } from './values';

const kindsIn = ({ kinds }: PresetSection) =>
  Object.entries(kinds).flatMap(([kind, count]) => Array<QuestionKind>(count).fill(kind as QuestionKind));

/** "Phy" and "Maths" name a subject too, and NEET's Biology is often set as its two halves. */
const isOfSubject = (title: string, subject = '') =>
  subject.length > 2 &&
  title.toLowerCase().startsWith(
    subject
      .toLowerCase()
      .replace(/botany|zoology/, 'biology')
      .slice(0, 4),
  );

/** Each question's section: by what it says of itself, or else by its place in a paper of just the pattern's length. */
function homesOf({ dividedBy, sections }: Preset, questions: KeyedQuestion[]) {
  const named = questions.map(({ kind, subject }) =>
    sections.find(({ title, englishTitle = title, kinds }) =>
      dividedBy === 'kind'
        ? kind in kinds
        : isOfSubject(title, subject) || isOfSubject(englishTitle, subject),
    ),
  );
  if (named.every(Boolean)) return named;
  const inOrder = sections.flatMap((section) => kindsIn(section).map(() => section));
  return inOrder.length === questions.length ? inOrder : undefined;
}

const isAscending = (places: number[]) => places.every((place, index) => place >= (places[index - 1] ?? 0));

/**
 * A paper in a preset's sections and marking. With nothing written yet, it is the whole pattern, blank.
 * The answer grid of a PDF needs `keepsOrder`, since the PDF's numbers cannot change.
 */
export function inPattern(
  preset: Preset,
  sections: KeyedSection[],
  { keepsOrder = false } = {},
): KeyedSection[] {
  const written = questionsOf(sections).filter(isWritten);
  const questions =
    written.length > 0 ? written : preset.sections.flatMap(kindsIn).map((kind) => blankQuestion({ kind }));
  const markedAs = ({ marking, marks }: PresetSection, own: KeyedQuestion[], subject?: string) => ({
    marking,
    questions: own.map((question) => ({
      ...question,
      marks,
      ...(!question.subject && subject && { subject }),
    })),
  });

  const homes = homesOf(preset, questions);
  const reorders = !isAscending(
    (homes ?? []).map((home) => preset.sections.findIndex((each) => each === home)),
  );
  const laidOut =
    homes && !(keepsOrder && reorders)
      ? preset.sections.map((home) => ({
          id: newId(),
          title: home.title,
          ...markedAs(
            home,
            questions.filter((_, index) => homes[index] === home),
            preset.dividedBy === 'subject' ? home.title : undefined,
          ),
        }))
      : preset.sections.slice(0, 1).flatMap((home) =>
          sections.map((section) => ({
            ...section,
            ...markedAs(home, section.questions.filter(isWritten)),
          })),
        );
  return laidOut.filter((section) => section.questions.length > 0);
}

export const withoutBlanks = (sections: KeyedSection[]) =>
  sections
    .map((section) => ({ ...section, questions: section.questions.filter(isWritten) }))
    .filter(({ questions }) => questions.length > 0);

/** The simple test again: one section, with whatever has been written. */
export function inOneSection(sections: KeyedSection[]): KeyedSection[] {
  const written = questionsOf(sections).filter(isWritten);
  return sections
    .slice(0, 1)
    .map((first) => ({ ...first, title: '', questions: written.length > 0 ? written : [blankQuestion()] }));
}

/**
 * An empty test takes the file's own sections, or its pattern's. Otherwise the questions join the section in view,
 * in place of its blanks. A pattern's other sections stay, since each subject often has a file of its own.
 */
export function withImported(
  sections: KeyedSection[],
  into: KeyedSection,
  imported: ImportedQuestion[],
  preset?: Preset,
) {
  const { marks = 4, subject } = into.questions.at(-1) ?? {};
  const questionsFrom = (some: ImportedQuestion[]) =>
    some.map((each) => ({ ...omit(each, ['section', 'warnings']), marks: each.marks ?? marks }));
  const questions = questionsFrom(imported);
  const titles = uniq(imported.map(({ section }) => section));
  const divided = titles.length > 1 && titles.length <= MAX_SECTIONS;
  const sorted = preset && homesOf(preset, questions);
  const fillsOneSection =
    sections.length > 1 && !divided && !sorted && imported.length <= into.questions.length;

  if (fillsOneSection || questionsOf(sections).some(isWritten)) {
    const written = into.questions.filter(isWritten);
    const added = questions.map((each) => (written.length > 0 || each.subject ? each : { ...each, subject }));
    return sections.map((section) =>
      section.id === into.id ? { ...section, questions: [...written, ...added] } : section,
    );
  }

  const own = (divided ? titles : ['']).map((title) => ({
    id: newId(),
    title,
    marking: into.marking,
    questions: divided ? questionsFrom(imported.filter(({ section }) => section === title)) : questions,
  }));
  if (!preset) return own;
  const laidOut = inPattern(preset, own);
  return sorted
    ? preset.sections.flatMap(
        ({ title }) => [...laidOut, ...sections].find((each) => each.title === title) ?? [],
      )
    : laidOut;
}

/** A file's questions under the file's own numbers, if they stand in another order now. */
export function asInFile(questions: KeyedQuestion[]) {
  const numbered = questions.flatMap((question) =>
    question.numberInFile ? { question, number: question.numberInFile } : [],
  );
  if (isAscending(numbered.map(({ number }) => number))) return undefined;
  return numbered.sort((one, other) => one.number - other.number);
}

/** A key can show that a question is of another kind. Where a pattern marks by kind, it moves to that kind's section. */
export function withKindsSorted(preset: Preset, sections: KeyedSection[], changedIds: string[]) {
  if (preset.dividedBy !== 'kind') return sections;
  return preset.sections.reduce((paper, { title, marking, marks, kinds }, place) => {
    const moving = questionsOf(paper.filter((section) => section.title !== title)).filter(
      ({ id, kind }) => kind in kinds && changedIds.includes(id),
    );
    if (moving.length === 0) return paper;
    const withHome = [...paper];
    if (!paper.some((section) => section.title === title))
      withHome.splice(place, 0, { id: newId(), title, marking, questions: [] });
    return withHome
      .map((section) => ({
        ...section,
        questions:
          section.title === title
            ? [...section.questions.filter(isWritten), ...moving.map((each) => ({ ...each, marks }))]
            : section.questions.filter((each) => !moving.includes(each)),
      }))
      .filter(({ questions }) => questions.length > 0);
  }, sections);
}

/** How many questions come before a section. */
export const countBefore = (sections: KeyedSection[], index: number) =>
  sum(sections.slice(0, index).map(({ questions }) => questions.length));
