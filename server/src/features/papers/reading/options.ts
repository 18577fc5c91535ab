import { OPTION_ALPHABETS } from '@online-classes/contract';
import { maxBy } from 'es-toolkit';
import { type Draft, warning, withoutFormulas } from './draft';

interface Label {
  start: number;
  end: number;
  /** Its place in its alphabet, from 0. */
  position: number;
  alphabet: number;
  /** What stands around the letter, such as "()" or ".". */
  brackets: string;
  /** It begins a line or a table's cell. */
  leads: boolean;
}

const ALPHABETS = [
  ...OPTION_ALPHABETS.map((letters) => Array.from(letters)),
  ['i', 'ii', 'iii', 'iv', 'v', 'vi'],
];
const [NUMBERS, ROMAN] = [2, ALPHABETS.length - 1];
/** Word changes a letter's case by itself, so the two cases can share a list. */
const isLatin = (alphabet: number) => alphabet < NUMBERS;
const LETTER = `[${OPTION_ALPHABETS.join('')}]|i{1,3}|iv|vi?`;
const LABEL = new RegExp(
  String.raw`(?<![^\s?:])(?:([([]) ?(${LETTER}) ?([)\]])\.?|(${LETTER})(\)|\.\)|(?<=\D)[.:]|\.(?!\d)))`,
  'g',
);

function labelsIn(text: string) {
  return Array.from(text.matchAll(LABEL), ({ 0: whole, 1: open = '', index: start, ...parts }): Label => {
    const letter = parts[2] ?? parts[4] ?? '';
    const alphabet = ALPHABETS.findIndex((letters) => letters.includes(letter));
    return {
      start,
      end: start + whole.length,
      alphabet,
      position: ALPHABETS[alphabet]?.indexOf(letter) ?? 0,
      brackets: open + (parts[3] ?? parts[5] ?? ''),
      leads: /(\n|\| )[ \t]*$/.test(`\n${text}`.slice(Math.max(0, start - 20), start + 1)),
    };
  });
}

/** The letter that a line begins with, by position, if it begins like a lettered option. */
export function leadingLetter(line: string) {
  const [label] = labelsIn(line.slice(0, 12));
  return label?.leads && label.alphabet !== NUMBERS && label.alphabet !== ROMAN ? label.position : undefined;
}

/** The labels that follow on from a first one. A label within a line counts only where no line begins with it. */
function runFrom(first: Label, labels: Label[], text: string) {
  const later = labels.filter(
    ({ start, alphabet, brackets, leads }) =>
      start > first.start &&
      (alphabet === first.alphabet
        ? leads || brackets === first.brackets
        : leads && brackets === first.brackets && isLatin(alphabet) && isLatin(first.alphabet)),
  );
  // Two columns that are read downwards.
  if (
    later
      .slice(0, 3)
      .map(({ position }) => position)
      .join() === '2,1,3' &&
    later[1]?.leads &&
    later.length === 3
  )
    return [first, ...later];

  const run = [first];
  for (let last = first; ;) {
    const ahead = later.filter(({ start }) => start >= last.end);
    const leading = ahead.find(({ leads }) => leads);
    // "D. E. V. Ramasamy" is one option, and so is "(D) Both (A) and (E)".
    const sharesLines =
      run.length === 1 || run.some(({ leads }) => !leads) || (first.brackets.length === 2 && run.length < 4);
    const within = ahead.find(
      ({ position, start }) =>
        sharesLines &&
        position === run.length &&
        start < (leading?.start ?? Infinity) &&
        text.slice(last.end, start).trim(),
    );
    const next = leading?.position === run.length ? leading : within;
    if (!next) return run;
    run.push((last = next));
  }
}

const withoutBars = (text: string) => text.replace(/(?<=^|\s)\|(?=\s|$)/g, ' ').trim();

/**
 * Parts a question's options from its text. Statements and lists to match are labelled like options, and come
 * before them, so the options are the last list that starts a line.
 */
export function splitOptions(body: string): Pick<Draft, 'text' | 'options' | 'numberedOptions' | 'warnings'> {
  const masked = withoutFormulas(body);
  const labels = labelsIn(masked);
  const runs = labels
    .filter(({ position }) => position === 0)
    .map((first) => ({ first, run: runFrom(first, labels, masked) }))
    .filter(({ run }) => run.length > 1);
  const leading = runs.filter(({ first }) => first.leads);
  const chosen =
    leading.findLast(({ first }) => first.alphabet !== ROMAN) ??
    maxBy(
      runs
        .toReversed()
        .filter(
          ({ first, run }) => first.alphabet !== ROMAN && (run.length > 2 || first.alphabet !== NUMBERS),
        ),
      ({ run }) => run.length,
    ) ??
    leading.at(-1);
  const whole = { text: body, options: [], warnings: [] };
  if (!chosen) return whole;

  const { first, run } = chosen;
  const before = body.slice(0, first.start);
  const inTable = /(^|\n)\|[ |]+$/.test(before);
  const options = run
    .map((label, index) => ({ ...label, text: body.slice(label.end, run[index + 1]?.start) }))
    .sort((one, other) => one.position - other.position)
    .map(({ text }) => (inTable ? withoutBars(text) : text.trim()));

  const warnings = [];
  const isAlike = (other: Label) =>
    other !== first && other.alphabet === first.alphabet && other.brackets === first.brackets;
  if (leading.some((other) => isAlike(other.first))) warnings.push(warning('options_repeated'));
  const runsOn = options.map((option) => withoutFormulas(option).indexOf('\n'));
  const [tail = -1] = runsOn.splice(-1);
  const after = tail >= 0 && runsOn.every((at) => at < 0) ? options.at(-1)?.slice(tail) : undefined;
  // Numbered steps, with the question itself after them.
  if (after?.includes('?') && [NUMBERS, ROMAN].includes(first.alphabet)) return whole;
  if (after) warnings.push(warning('text_after_options', after));

  return {
    text: inTable ? before.replace(/\|[ |]+$/, '') : before,
    options,
    numberedOptions: first.alphabet === NUMBERS,
    warnings,
  };
}
