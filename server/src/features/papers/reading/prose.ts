import { plainNumerals } from '@online-classes/contract';
import { range, takeRightWhile } from 'es-toolkit';
import { type Draft, type Drafts, kindNamed, warning } from './draft';
import { applyKeyList, pairsIn } from './keyList';
import { withoutLatexLayout } from './latex';
import { type Line, linesOf, SUBJECT } from './lines';
import { splitOptions } from './options';
import { numberedStarts, unnumberedStarts } from './starts';

/** What the headings and notes so far say of the questions under them. */
type Setting = Pick<Draft, 'section' | 'subject' | 'chapter' | 'statedKind'>;

const STARRED_OPTION = /^\*(?=\(?([a-f])[.)])/gim;

function draftOf(lines: Line[], setting: Setting): Draft {
  const parts = { body: '', solution: '' };
  const facts: Partial<Draft> = {};
  const keys: string[] = [];
  let part: keyof typeof parts | 'key' = 'body';
  for (const { text, field } of lines) {
    const value = field?.value ?? text;
    if (field?.name === 'key' || field?.name === 'solution') part = field.name;
    else if (field) {
      facts[field.name] = value;
      continue;
    }
    if (part !== 'key') parts[part] += `${value}\n`;
    else if (value) {
      keys.push(value);
      part = 'solution';
    }
  }
  // "Sol. (B) Since…"
  const opening = /^\([a-f1-6](?:, ?[a-f1-6])*\)(?=\s)(?! (?:is|and)\b)/i.exec(parts.solution)?.[0];
  if (opening && keys.length === 0) keys.push(opening);

  const starred = Array.from(parts.body.matchAll(STARRED_OPTION), ([, letter]) => letter);
  if (starred.length > 0) keys.push(starred.join());

  const split = splitOptions(parts.body.replace(STARRED_OPTION, ''));
  // "Ans: B. It is the only metal."
  const reasons = keys.filter(
    (key) => /\p{L}{2}\s\p{L}{2}/u.test(key) && !split.options.some((option) => key.endsWith(option)),
  );
  const hasPartsOnly = setting.statedKind === 'numeric' && !keys.some((key) => /^\W*[a-f]\b/i.test(key));
  return {
    ...setting,
    ...facts,
    ...(hasPartsOnly ? { text: parts.body, options: [], warnings: [] } : split),
    keys,
    solution: [...reasons, parts.solution].join('\n'),
  };
}

function settingAfter(before: Setting, lines: Line[]) {
  const setting = { ...before };
  for (const { text, heading, field } of lines) {
    if (heading) {
      const subject = SUBJECT.exec(text)?.[0];
      setting.subject = subject
        ? subject.charAt(0).toUpperCase() + subject.slice(1).toLowerCase()
        : setting.subject;
      setting.section = subject || !setting.subject ? text : `${setting.subject}: ${text}`;
      setting.statedKind = undefined;
    }
    if (field?.name === 'subject' || field?.name === 'chapter') setting[field.name] = field.value;
    // The instructions at the top of a paper describe all its kinds, so only a section's own notes count.
    if (setting.section) setting.statedKind ??= kindNamed(text);
  }
  return setting;
}

/** "Directions (Q. 5–7): …" goes into each of those questions, since a student sees one at a time. */
function addPassage(passage: string, following: Draft[]) {
  const [, from, to] =
    /(\d+)\s*(?:-|to|and|&|से)\s*(?:q\.?\s*)?(\d+)/i.exec(plainNumerals(passage.slice(0, 120))) ?? [];
  const named = Number(from) === following[0]?.number && Number(to) > Number(from);
  for (const draft of following.slice(0, named ? Number(to) - Number(from) + 1 : 1)) {
    draft.text = `${passage}\n${draft.text}`;
    if (!named) draft.warnings.push(warning('passage_added', passage));
  }
}

function groupsOf(lines: Line[], starts: Set<Line>) {
  const groups: { is: 'notes' | 'passage' | 'question'; lines: Line[] }[] = [{ is: 'notes', lines: [] }];
  for (const line of lines) {
    const last = groups.at(-1);
    const isOver = () =>
      last?.is === 'notes' ||
      last?.lines.slice(1).some((each) => each.field ?? each.numbered ?? each.letter !== undefined);
    if (starts.has(line)) groups.push({ is: 'question', lines: [line] });
    else if (line.heading) groups.push({ is: 'notes', lines: [line] });
    else if (line.passage && isOver()) groups.push({ is: 'passage', lines: [line] });
    else last?.lines.push(line);
  }
  return groups;
}

/** What remains of a question's heading where it was not taken for one: "Question:", or "7" with nothing after it. */
function withoutHeadings(drafts: Draft[]) {
  const counted = drafts.length > 1 && drafts.every(({ text }, index) => parseInt(text) === index + 1);
  const heading = counted ? /^\d+[.)]?/ : /^(?:q(?:ues(?:tion)?)?|प्रश्न)\s*[.:)]/i;
  return drafts.map((draft) => ({ ...draft, text: draft.text.replace(heading, '') }));
}

const textOf = (lines: Line[]) => lines.map(({ text }) => text).join('\n');

function questionsIn(lines: Line[], numbered: boolean): Drafts {
  const { drafts, warnings }: Drafts = { drafts: [], warnings: [] };
  const passages: [text: string, before: number][] = [];
  let setting: Setting = {};
  for (const group of groupsOf(lines, (numbered ? numberedStarts : unnumberedStarts)(lines))) {
    const [first, ...rest] = group.lines;
    if (group.is === 'passage') passages.unshift([textOf(group.lines), drafts.length]);
    else if (group.is === 'question' && first) {
      const { number, rest: text = first.text } = (numbered ? first.numbered : undefined) ?? {};
      const skipped = range((drafts.at(-1)?.number ?? Infinity) + 1, number ?? 0);
      if (skipped.length > 0) warnings.push(warning('number_skipped', skipped.join(', ')));
      drafts.push({ ...draftOf([{ ...first, text }, ...rest], setting), number });
    } else {
      setting = settingAfter(setting, group.lines);
      const unused = textOf(
        group.lines.filter(
          ({ heading, field }) => !heading && field?.name !== 'subject' && field?.name !== 'chapter',
        ),
      );
      if (unused) warnings.push(warning('text_left_out', unused));
    }
  }
  for (const [text, before] of passages) {
    if (before < drafts.length) addPassage(text, drafts.slice(before));
    else warnings.push(warning('text_left_out', text));
  }
  return { drafts: numbered ? drafts : withoutHeadings(drafts), warnings };
}

const looksWhole = ({ text, options, keys }: Draft) =>
  text.trim() !== '' && (options.length > 1 || keys.length > 0);

/** The numbers of an unnumbered paper belong to statements. Read by them, most of its questions run together. */
function bestReading(lines: Line[]) {
  const [numbered, unnumbered] = [questionsIn(lines, true), questionsIn(lines, false)];
  const whole = ({ drafts }: Drafts) => drafts.filter(looksWhole).length;
  const startsNumbered = [...unnumberedStarts(lines)].filter((line) => line.numbered).length;
  const hasOwnNumbers =
    numbered.drafts.length > 0 &&
    ((whole(numbered) >= 0.7 * whole(unnumbered) && startsNumbered > 0) ||
      startsNumbered > unnumbered.drafts.length / 2);
  return hasOwnNumbers || whole(unnumbered) === 0 || whole(numbered) > whole(unnumbered)
    ? numbered
    : unnumbered;
}

/** Each stretch of questions, with the lists of keys or solutions that follow it. */
function stretchesOf(lines: Line[]) {
  const closing = takeRightWhile(lines, ({ text }) => pairsIn(text).length > 0);
  const closingKeys = closing.flatMap(({ text }) => pairsIn(text));
  // A key with no heading. It must have letters, or it could be the last question's options.
  const unheaded =
    closingKeys.length > 1 &&
    closingKeys[0]?.number === 1 &&
    closingKeys.some(({ key }) => /^\(?[a-f]\)?$/i.test(key)) &&
    closing[0];

  const stretches = [{ questions: [] as Line[], lists: [] as Line[][] }];
  for (const [index, line] of lines.entries()) {
    const { questions = [], lists = [] } = stretches.at(-1) ?? {};
    const list = lists.at(-1);
    const opensQuestion =
      line.numbered &&
      /^[^([].{9}/.test(line.numbered.rest) &&
      !/^(ans|sol)/i.test(line.numbered.rest) &&
      lines[index + 1]?.letter === 0;
    if (
      (line.heading === 'keys' && questions.some((each) => each.numbered ?? each.letter === 0)) ||
      (line === unheaded && !list)
    )
      lists.push([line]);
    else if (list && opensQuestion) {
      const headings = list.splice(
        list.length - takeRightWhile(list, ({ heading }) => heading === 'section').length,
      );
      stretches.push({ questions: [...headings, line], lists: [] });
    } else (list ?? questions).push(line);
  }
  return stretches;
}

/** Reads a paper that is laid out for people: from Word, pasted, or in a text file. */
export function readProse(text: string): Drafts {
  const readings = stretchesOf(linesOf(withoutLatexLayout(text))).map(({ questions, lists }) => {
    const { drafts, warnings } = bestReading(questions);
    return { drafts, warnings: [...warnings, ...lists.flatMap((list) => applyKeyList(list, drafts))] };
  });
  return {
    drafts: readings.flatMap(({ drafts }) => drafts),
    warnings: readings.flatMap(({ warnings }) => warnings),
  };
}
